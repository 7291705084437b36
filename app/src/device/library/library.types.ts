import type { Instant } from '@health-trends/core/time';

/** With limited access the app sees only the photos that the user has chosen for it. */
export type LibraryAccess = 'all' | 'limited' | 'denied' | 'unasked';

export const canSeePhotos = (access: LibraryAccess): boolean => access === 'all' || access === 'limited';

export interface LibraryPhoto {
  assetId: string;
  takenAt: Instant;
}

export interface Library {
  access(): Promise<LibraryAccess>;
  /** iOS asks once. Later calls give the standing answer. */
  requestAccess(): Promise<LibraryAccess>;
  /** Under limited access, opens the system's sheet for choosing photos. It does not wait for the choice. */
  chooseMore(): Promise<void>;
  /** Still images taken at or after this instant. */
  photosSince(start: Instant): Promise<LibraryPhoto[]>;
  /** A missing photo was deleted, or lies outside the limited choice. */
  kindOf(assetId: string): Promise<'photo' | 'screenshot' | 'missing'>;
  /** An address from which the photo can be shown and resized. */
  uriOf(assetId: string): string;
}
