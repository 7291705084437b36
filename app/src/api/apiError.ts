type ApiErrorKind = 'cancelled' | 'timeout' | 'unreachable' | 'malformed' | 'refused' | 'rateLimited';

const CAUSES: Record<ApiErrorKind, string> = {
  cancelled: 'Cancelled.',
  timeout: 'The server took too long to answer.',
  unreachable: 'The server could not be reached.',
  malformed: 'The server’s answer could not be read.',
  refused: 'The server refused the request.',
  rateLimited: 'The server has had too many requests.',
};

export const COST_NOTHING = 'Nothing was used from your allowance.';

interface Refusal {
  status: number;
  /** The server's own sentence. */
  reason?: string;
  retryAfterSeconds?: number;
}

function inWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

function sentencesFor(kind: ApiErrorKind, refusal?: Refusal): string {
  const wait = refusal?.retryAfterSeconds;
  return [refusal?.reason || CAUSES[kind], wait && `Try again in ${inWords(wait)}.`, COST_NOTHING]
    .filter(Boolean)
    .join(' ');
}

/** Every way in which a call can fail. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly refusal?: Refusal,
  ) {
    super(sentencesFor(kind, refusal));
    this.name = 'ApiError';
  }
}
