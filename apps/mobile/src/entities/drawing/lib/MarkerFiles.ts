import type { FileStore } from '@/shared/services';

/** A set of drawing ids that survives a crash. Each id is an empty file, so adding or removing one is atomic. */
export class MarkerFiles {
  constructor(
    private readonly fileStore: FileStore,
    private readonly directoryPath: string,
  ) {}

  listIds(): string[] {
    return this.fileStore.listDirectory(this.directoryPath);
  }

  has(drawingId: string): boolean {
    return this.fileStore.exists(this.getPath(drawingId));
  }

  add(drawingId: string): void {
    this.fileStore.writeFile(this.getPath(drawingId), '');
  }

  delete(drawingId: string): void {
    this.fileStore.deletePath(this.getPath(drawingId));
  }

  private getPath(drawingId: string): string {
    return `${this.directoryPath}/${drawingId}`;
  }
}
