import { MAX_UPLOAD_BYTES, REQUEST_TIMEOUT_MS } from '@health-trends/core/contract';

/** Counted from a request's arrival, and early enough for the answer to reach the app before it gives up. */
export const ANSWER_DEADLINE_MS = REQUEST_TIMEOUT_MS - 5000;

/** Sections that are not worded by then get fixed sentences, which leaves time to answer. */
export const WORDING_DEADLINE_MS = ANSWER_DEADLINE_MS - 3000;

/** Ninety days with every field at full precision are about 45 kB. */
export const MAX_REPORT_BYTES = 256 * 1024;

/** Room for a 24-megapixel original, though the app sends under one. */
export const MAX_PHOTO_PIXELS = 25_000_000;

/** The photo uploads that may be held in memory at once. */
export const UPLOAD_BUDGET_BYTES = 10 * MAX_UPLOAD_BYTES;

/** At a second a photo, the last in line is still answered in time. */
export const MAX_WAITING_PHOTOS = 16;

export const MAX_WAITING_SECTIONS = 24;
