import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { ApiError, busyError } from '../apiError';

/** `size` is the limit as the refusal words it. */
export const limitBody = (maxSize: number, size: string) =>
  bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError('too_large', `The request must be at most ${size}.`);
    },
  });

/** Turns a request away unread while the bodies already let in add up to the budget, which keeps memory flat. */
export function shareBodyBudget(budgetBytes: number, maxBodyBytes: number) {
  let heldBytes = 0;
  return createMiddleware(async (c, next) => {
    const declared = Number(c.req.header('Content-Length') ?? maxBodyBytes);
    // A body that is declared too large is never read: the size limit refuses it.
    const bytes = declared > maxBodyBytes ? 0 : declared;
    if (heldBytes + bytes > budgetBytes) throw busyError();
    heldBytes += bytes;
    try {
      await next();
    } finally {
      heldBytes -= bytes;
    }
  });
}
