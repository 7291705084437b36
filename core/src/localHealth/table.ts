import type { Instant } from '../time';

/** A row is a sample's start, end, value and source index. */
const WIDTH = 4;

/** Collects rows in one typed array, since years of samples as objects would take several times the memory. */
export class Table {
  private cells = new Float64Array(WIDTH * 64);
  private length = 0;

  add(start: Instant, end: Instant, value: number, source: number): void {
    if (this.length === this.cells.length) {
      const grown = new Float64Array(this.length * 2);
      grown.set(this.cells);
      this.cells = grown;
    }
    this.cells[this.length++] = start;
    this.cells[this.length++] = end;
    this.cells[this.length++] = value;
    this.cells[this.length++] = source;
  }

  /** The rows ordered by each cell in turn, so by start first, and with exact repeats side by side. */
  sorted(): Float64Array {
    const { cells } = this;
    const offsets = Array.from({ length: this.length / WIDTH }, (_, row) => row * WIDTH).sort((a, b) => {
      for (let cell = 0; cell < WIDTH; cell++) {
        const difference = (cells[a + cell] ?? 0) - (cells[b + cell] ?? 0);
        if (difference !== 0) return difference < 0 ? -1 : 1;
      }
      return 0;
    });
    const sorted = new Float64Array(this.length);
    offsets.forEach((offset, row) => {
      for (let cell = 0; cell < WIDTH; cell++) sorted[row * WIDTH + cell] = cells[offset + cell] ?? 0;
    });
    return sorted;
  }
}

export function forEachRow(
  cells: Float64Array,
  visit: (start: Instant, end: Instant, value: number, source: number) => void,
): void {
  for (let at = 0; at < cells.length; at += WIDTH) {
    visit(cells[at] ?? 0, cells[at + 1] ?? 0, cells[at + 2] ?? 0, cells[at + 3] ?? 0);
  }
}
