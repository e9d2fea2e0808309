export type PickedPhoto = { uri: string; fileName: string | null };

type PhotoPickOutcome = { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' };

export type PhotoPicker = {
  /** Requests permission where the system has one, then opens the picker. */
  pickPhoto(): Promise<PhotoPickOutcome>;
  /**
   * Decodes `photo` with the system's codecs and returns it as an upright PNG whose long side is at most
   * `maxSideLength` pixels. Rejects when the file cannot be decoded.
   */
  convertToPng(photo: PickedPhoto, maxSideLength: number): Promise<Uint8Array>;
};

export type PhotoLibrary = {
  /** Requests write-only permission and adds the image file at `uri` to the library. */
  savePhoto(uri: string): Promise<'saved' | 'denied'>;
};

export type Sharing = {
  /** Opens the share sheet for the PNG file at `uri`. */
  sharePng(uri: string): Promise<void>;
};
