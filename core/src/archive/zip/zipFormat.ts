// The zip's few records are written and read here, because no library does so on the phone. zip.js needs Blobs
// of bytes and native streams. fflate reads from memory or without checksums, and strict tools reject its streams.

export type Bytes = Uint8Array<ArrayBuffer>;

// Signatures and fixed lengths, from PKWARE's APPNOTE.
export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
export const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
export const END = { signature: 0x06054b50, length: 22 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };

export const STORED = 0;
export const DEFLATED = 8;
