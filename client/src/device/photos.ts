export const PHOTO_LONG_EDGE = 1600;

/** A JPEG in the cache directory, at most `PHOTO_LONG_EDGE` pixels on its long edge. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface Photos {
  /**
   * Empty when the user cancels. `selectionLimit` must be 1 or more; some Android pickers ignore it,
   * so the result can be longer.
   */
  pickPhotos(selectionLimit: number): Promise<LocalPhoto[]>;
  /** A form part for a multipart upload; its `arrayBuffer()` is a raw request body. */
  getPhotoFile(photo: LocalPhoto): Promise<Blob>;
}
