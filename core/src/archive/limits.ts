export const ARCHIVE_LIMITS = {
  bytes: 4e9,
  /** Room for every photo twice, since Finder adds a hidden file for each. */
  entries: 65_000,
  /** Each entry is held in memory whole, and so are all the records together. */
  entryBytes: 30e6,
  recordBytes: 200e6,
  /** Beyond either, a save leaves out the oldest photos, so that its file can always be restored. */
  photos: 30_000,
  photoBytes: 3.5e9,
} as const;
