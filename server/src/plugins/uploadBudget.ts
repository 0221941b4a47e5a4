/** Bounds the bytes that uploads hold in this process's memory, in total and for each account. */
export class UploadBudget {
  private readonly reservations = new Map<object, { userId: string; byteCount: number }>();

  constructor(
    private readonly totalBytes: number,
    private readonly accountBytes: number,
  ) {}

  /** An upload gets at most half of what is free, so that large ones leave room for small ones. */
  tryReserve(upload: object, userId: string, byteCount: number): boolean {
    let freeBytes = this.totalBytes;
    let freeAccountBytes = this.accountBytes;
    for (const reservation of this.reservations.values()) {
      freeBytes -= reservation.byteCount;
      if (reservation.userId === userId) freeAccountBytes -= reservation.byteCount;
    }
    if (byteCount > freeBytes / 2 || byteCount > freeAccountBytes) return false;
    this.reservations.set(upload, { userId, byteCount });
    return true;
  }

  release(upload: object): void {
    this.reservations.delete(upload);
  }
}
