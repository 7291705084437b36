/** The memory that one request's body holds. */
export interface BodyShare {
  /** Makes room for `bytes` in all, which may evict this upload or others. */
  growTo(bytes: number): void;
  /** The body has arrived whole, so it is no longer evicted. */
  keep(): void;
  release(): void;
}

interface Upload {
  bytes: number;
  startedAt: number;
  onEvicted: () => void;
}

/**
 * Bounds the memory of all bodies together, by the bytes that have arrived. When it is full, the unfinished upload
 * that has held the most for the longest gives way, so stalled or trickling ones cannot keep a phone's out.
 */
export function createBodyBudget(budgetBytes: number) {
  const unfinished = new Set<Upload>();
  let heldBytes = 0;

  function resize(upload: Upload, bytes: number): void {
    heldBytes += bytes - upload.bytes;
    upload.bytes = bytes;
  }

  function release(upload: Upload): void {
    resize(upload, 0);
    unfinished.delete(upload);
  }

  function evictCostliest(): void {
    const now = performance.now();
    const costOf = ({ bytes, startedAt }: Upload) => bytes * (now - startedAt);
    const costliest = [...unfinished].reduce((a, b) => (costOf(b) > costOf(a) ? b : a));
    release(costliest);
    costliest.onEvicted();
  }

  return {
    open(onEvicted: () => void): BodyShare {
      const upload = { bytes: 0, startedAt: performance.now(), onEvicted };
      unfinished.add(upload);
      return {
        growTo(bytes) {
          resize(upload, bytes);
          while (heldBytes > budgetBytes) evictCostliest();
        },
        keep: () => void unfinished.delete(upload),
        release: () => release(upload),
      };
    },
  };
}
