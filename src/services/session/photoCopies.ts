import type { PhotoGateway } from '../../types/dependencies';

/** The stored photo files whose names start with `prefix`, by the id of the record that owns each. */
export class PhotoCopies {
  constructor(
    private readonly gateway: PhotoGateway,
    private readonly prefix: string,
  ) {}

  /** Returns the copy's URI. */
  saveCopy(id: string, uri: string): Promise<string> {
    return this.gateway.saveCopy(this.prefix + id, uri);
  }

  deleteCopy(id: string): Promise<void> {
    return this.gateway.deleteCopy(this.prefix + id);
  }

  /** Returns the URIs of the copies that are kept, by id. */
  async deleteCopiesExcept(keptIds: string[]): Promise<Map<string, string>> {
    const keptUris = new Map<string, string>();
    for (const [name, uri] of await this.gateway.listCopies()) {
      if (!name.startsWith(this.prefix)) continue;
      const id = name.slice(this.prefix.length);
      if (keptIds.includes(id)) keptUris.set(id, uri);
      else await this.deleteCopy(id);
    }
    return keptUris;
  }
}
