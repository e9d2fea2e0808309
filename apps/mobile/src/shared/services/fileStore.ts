/** A file as `FormData` takes it: a descriptor on React Native, a Blob elsewhere. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/**
 * The app's private files. Paths are relative to the storage root, because iOS moves that root between launches.
 * Every method is synchronous, so two saves never interleave, and throws when the operation fails.
 */
export type FileStore = {
  exists(path: string): boolean;
  /** Returns the names of the files and directories in `path`, or an empty array when it does not exist. */
  listDirectory(path: string): string[];
  readBytes(path: string): Uint8Array;
  readText(path: string): string;
  /** Creates or overwrites the file and creates missing directories. Not atomic: a failure can leave a prefix. */
  writeFile(path: string, content: string | Uint8Array): void;
  /** Like `writeFile`, for bytes that arrive as base64 text. */
  writeBase64(path: string, base64: string): void;
  /** Appends to the file, creating it and its directories when missing. Not atomic: a failure can leave a prefix of `text`. */
  appendText(path: string, text: string): void;
  /** `destinationPath` must not exist. Missing directories are created. */
  copyFile(sourcePath: string, destinationPath: string): void;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): void;
  /** Returns a URI that image components and other services can open. Never store it. */
  getUri(path: string): string;
  /** Returns the PNG file at `path` as a multipart part. */
  createUploadPart(path: string): UploadPart;
};
