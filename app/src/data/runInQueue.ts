const lastTurns = new WeakMap<object, Promise<unknown>>();

/** Runs the work once all earlier work on the same subject has ended, however it ended. */
export function runInQueue<Result>(subject: object, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastTurns.get(subject) ?? Promise.resolve()).then(work);
  const end = turn.catch(() => undefined);
  lastTurns.set(subject, end);
  return turn;
}
