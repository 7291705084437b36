import type { Bytes, ZipFile } from '@health-trends/core/archive';

export interface NewArchive {
  write(bytes: Bytes): void;
  /** Resolves once the share sheet has closed. iOS does not tell what the user did there. */
  share(): Promise<void>;
  /** Removes the app's working copy. */
  release(): void;
}

export interface PickedArchive extends ZipFile {
  /** Removes the app's working copy, and never the user's file. */
  release(): void;
}

/** The zip of the user's data, on its way out of the app and back in. */
export interface Archives {
  create(name: string): NewArchive;
  /** Null when the user cancels. */
  pick(): Promise<PickedArchive | null>;
}
