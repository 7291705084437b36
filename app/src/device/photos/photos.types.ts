export type PhotoSource = 'camera' | 'library';
export type PhotoAccess = 'granted' | 'notAsked' | 'denied';

export interface PickedPhoto {
  uri: string;
  /** The original's tags, which say when it was taken. They never leave the phone. */
  exif?: unknown;
  /** The library's ID of a photo that was picked from it, as auto-scan knows it. */
  assetId?: string;
}

export interface Photos {
  access(source: PhotoSource): Promise<PhotoAccess>;
  requestCamera(): Promise<PhotoAccess>;
  /** Opens the system's picker. Null when the user cancels. */
  pick(): Promise<PickedPhoto | null>;
  /** An upright JPEG with a long edge of at most 1024 px and none of the original's metadata. */
  toUpload(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes the full-size copy that the camera or the picker left in the cache. */
  release(uri: string): void;
}
