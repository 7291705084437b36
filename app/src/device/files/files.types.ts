/** The app's folder of meal photos. Photos go by name, since the folder's path changes between installs. */
export interface Files {
  write(name: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** What an image view can show. */
  uriOf(name: string): Promise<string>;
  /** A name that is not there is no error. */
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}
