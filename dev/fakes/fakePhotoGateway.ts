import type {
  LocalPhoto,
  PhotoGateway,
  PhotoOrigin,
  PhotoPickResult,
  RemotePhoto,
} from '../../src/types/dependencies';

/** The photo gateway for Jest. A form part holds the photo's URI in place of its bytes. */
export class FakePhotoGateway implements PhotoGateway {
  pickResult: PhotoPickResult = {
    status: 'picked',
    photos: [{ uri: 'file:///cache/picked.jpg', width: 2048, height: 1536 }],
  };
  readonly sharedPhotos: RemotePhoto[] = [];

  constructor(readonly copies = new Map<string, string>()) {}

  async pick(_origin: PhotoOrigin, maxCount: number): Promise<PhotoPickResult> {
    const result = this.pickResult;
    return result.status === 'picked'
      ? { ...result, photos: result.photos.slice(0, maxCount) }
      : result;
  }

  async recoverPhotos(): Promise<LocalPhoto[]> {
    return [];
  }

  async saveCopy(name: string): Promise<string> {
    const uri = `file:///documents/${name}.jpg`;
    this.copies.set(name, uri);
    return uri;
  }

  async listCopies(): Promise<Map<string, string>> {
    return new Map(this.copies);
  }

  async deleteCopy(name: string): Promise<void> {
    this.copies.delete(name);
  }

  async appendToForm(form: FormData, fieldName: string, uri: string): Promise<void> {
    form.append(fieldName, uri);
  }

  async share(photo: RemotePhoto): Promise<void> {
    this.sharedPhotos.push(photo);
  }
}
