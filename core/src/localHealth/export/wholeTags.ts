const OPEN_BRACKET = 0x3c;

/** Small pieces die young, which keeps the heap small. */
const PIECE_SIZE = 1 << 15;
const MAX_TAG_BYTES = 1 << 20;

/** Turns bytes into pieces of text that are cut just before a `<`, so that no tag or character is ever split. */
export class WholeTags {
  private readonly decoder = new TextDecoder();
  private readonly held = new Uint8Array(MAX_TAG_BYTES + PIECE_SIZE);
  private length = 0;
  private readonly onText: (text: string) => void;

  constructor(onText: (text: string) => void) {
    this.onText = onText;
  }

  /** False where a megabyte has passed without a tag, which happens in no export. */
  write(bytes: Uint8Array): boolean {
    for (let start = 0; start < bytes.length; start += PIECE_SIZE) {
      const piece = bytes.subarray(start, start + PIECE_SIZE);
      const cut = piece.lastIndexOf(OPEN_BRACKET);
      if (cut >= 0) {
        this.hold(piece.subarray(0, cut));
        this.flush();
      }
      this.hold(piece.subarray(Math.max(cut, 0)));
      if (this.length > MAX_TAG_BYTES) return false;
    }
    return true;
  }

  flush(): void {
    // Node decodes twice as fast when streaming.
    this.onText(this.decoder.decode(this.held.subarray(0, this.length), { stream: true }));
    this.length = 0;
  }

  private hold(bytes: Uint8Array): void {
    this.held.set(bytes, this.length);
    this.length += bytes.length;
  }
}
