import { MAX_UPLOAD_BYTES, REQUEST_TIMEOUT_MS } from '@health-trends/core/contract';

/** Counted from a request's arrival, and early enough for the answer to reach the app before it gives up. */
export const ANSWER_DEADLINE_MS = REQUEST_TIMEOUT_MS - 5000;

/** Sections that are not worded by then get fixed sentences, which leaves time to answer. */
export const WORDING_DEADLINE_MS = ANSWER_DEADLINE_MS - 3000;

/** Ninety days with every field at full precision are about 45 kB. */
export const MAX_REPORT_BYTES = 256 * 1024;

/** Room for a 24-megapixel original, though the app sends under one. */
export const MAX_PHOTO_PIXELS = 25_000_000;

/** The bodies of photo requests, and again of report requests, that may be held in memory at once. */
export const BODY_BUDGET_BYTES = 10 * MAX_UPLOAD_BYTES;

/** At a second a photo, the last in line is still answered in time. */
export const MAX_WAITING_PHOTOS = 16;

export const MAX_WAITING_SECTIONS = 24;

/** A load balancer that reuses a connection just as we close it fails the request. They keep one for up to 600 s. */
export const KEEP_ALIVE_MS = 620_000;

/** A real answer is a few kilobytes, and a gateway's list of models some hundreds. */
export const MAX_MODEL_ANSWER_BYTES = 2 * 2 ** 20;

/** For a model server to load its model. Node's `fetch` waits no longer than 300 s for an answer to start. */
export const MODEL_LOAD_DEADLINE_MS = 290_000;

export const MODEL_PROBE_INTERVAL_MS = 10_000;
