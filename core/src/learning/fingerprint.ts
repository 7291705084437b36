import { clamp } from '../numbers';

// A code holds one printable character for each number, so it is compared as stored, with nothing to decode.

const STEP = 0.01;
const ZERO = 80;
const MAX_STEPS = 45;

/** The numbers are a unit vector's coordinates, those that vary most first. */
export const encodeFingerprint = (values: readonly number[]): string =>
  String.fromCharCode(
    ...values.map((value) => ZERO + clamp(Math.round(value / STEP), -MAX_STEPS, MAX_STEPS)),
  );

export interface Match<Candidate> {
  candidate: Candidate;
  /** The squared distance: 0 for one photo, and about 0.5 for unrelated meals. */
  distance: number;
}

/** The `count` candidates whose codes lie nearest, nearest first. Of equals, the earlier wins. */
export function nearest<Candidate>(
  code: string,
  candidates: readonly Candidate[],
  codeOf: (candidate: Candidate) => string | null,
  { count, within }: { count: number; within: number },
): Match<Candidate>[] {
  const target = Array.from(code, (character) => character.charCodeAt(0));
  const { length } = target;
  const found: Match<Candidate>[] = [];
  let limit = within / STEP ** 2;
  candidates.forEach((candidate) => {
    const other = codeOf(candidate);
    if (other?.length !== length) return;
    let distance = 0;
    // Most candidates are out of reach after a few numbers. Four a round saves Hermes a third of the time.
    for (let at = 0; at < length && distance < limit; at += 4) {
      const a = other.charCodeAt(at) - (target[at] ?? 0) || 0;
      const b = other.charCodeAt(at + 1) - (target[at + 1] ?? 0) || 0;
      const c = other.charCodeAt(at + 2) - (target[at + 2] ?? 0) || 0;
      const d = other.charCodeAt(at + 3) - (target[at + 3] ?? 0) || 0;
      distance += a * a + b * b + c * c + d * d;
    }
    if (distance >= limit) return;
    const place = found.findIndex((match) => match.distance > distance);
    found.splice(place < 0 ? found.length : place, 0, { candidate, distance });
    found.splice(count);
    limit = found[count - 1]?.distance ?? limit;
  });
  return found.map(({ candidate, distance }) => ({ candidate, distance: distance * STEP ** 2 }));
}
