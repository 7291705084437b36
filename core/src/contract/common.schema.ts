import * as z from 'zod';

export const INSTALL_ID_HEADER = 'X-Install-Id';
export const installIdSchema = z.guid();

/** The app gives up on an answer after this long, so the server's own time-outs end sooner. */
export const REQUEST_TIMEOUT_MS = 30_000;

export const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorBody = z.infer<typeof errorBodySchema>;
