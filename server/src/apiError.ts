export const ERROR_STATUS = {
  invalid_install_id: 400,
  invalid_request: 400,
  missing_photo: 400,
  invalid_photo: 400,
  not_found: 404,
  too_large: 413,
  unsupported_media_type: 415,
  not_enough_data: 422,
  rate_limited: 429,
  internal: 500,
  model_failed: 502,
  busy: 503,
  model_unavailable: 503,
  timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const busyError = () => new ApiError('busy', 'The server is busy. Try again in a few seconds.', 5);

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
