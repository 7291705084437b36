interface ReadOptions {
  maxBytes: number;
  tooLarge: () => Error;
  signal?: AbortSignal;
  /** Told how many bytes are about to be held in all. It may abort the signal. */
  onGrow?: (bytes: number) => void;
}

/** Stops reading at the limit or the signal, and leaves the stream open, so that a refusal can still be sent. */
export async function readBytes(
  stream: ReadableStream<Uint8Array> | null,
  { maxBytes, tooLarge, signal, onGrow }: ReadOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  // One doubling buffer, since a list of one-byte chunks would take far more memory than its bytes.
  let buffer = new Uint8Array();
  let length = 0;
  if (!stream) return buffer;

  const reader = stream.getReader();
  const interrupt = () => reader.releaseLock();
  signal?.addEventListener('abort', interrupt);
  try {
    for (;;) {
      signal?.throwIfAborted();
      const { done, value: chunk } = await reader.read();
      signal?.throwIfAborted();
      if (done) return buffer.subarray(0, length);
      const end = length + chunk.length;
      if (end > maxBytes) throw tooLarge();
      if (end > buffer.length) {
        const capacity = Math.min(maxBytes, Math.max(end, 2 * buffer.length));
        onGrow?.(capacity);
        const grown = new Uint8Array(capacity);
        grown.set(buffer);
        buffer = grown;
      }
      buffer.set(chunk, length);
      length = end;
    }
  } catch (error) {
    throw signal?.aborted ? signal.reason : error;
  } finally {
    signal?.removeEventListener('abort', interrupt);
    reader.releaseLock();
  }
}
