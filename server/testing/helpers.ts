/// <reference types="jest" />
import { errorBodySchema } from '@health-trends/core/contract';
import { startTestServer } from './testServer';

const cleanups: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export const afterTest = (cleanup: () => unknown) => void cleanups.push(cleanup);

/** A test server that closes when the test ends. */
export async function serve(setup?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(setup);
  afterTest(server.close);
  return server;
}

/** As "400 invalid_photo". Throws unless the body has the error shape. */
export async function refusalOf(pending: Response | Promise<Response>): Promise<string> {
  const response = await pending;
  return `${response.status} ${errorBodySchema.parse(await response.json()).error.code}`;
}

export async function countStatuses(pending: Promise<Response>[]): Promise<Record<number, number>> {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(pending)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const times = <T>(length: number, make: (index: number) => T): T[] =>
  Array.from({ length }, (_, index) => make(index));

export function gate() {
  let open = () => {};
  const passed = new Promise<void>((resolve) => (open = resolve));
  return { open, passed };
}

export async function until(isMet: () => unknown): Promise<void> {
  while (!(await isMet())) await new Promise((resolve) => setTimeout(resolve, 10));
}
