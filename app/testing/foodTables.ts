// Stands in for the app's asset, which only Metro can serve.
const { readFileSync } = jest.requireActual<{ readFileSync(path: string, encoding: 'utf8'): string }>(
  'node:fs',
);

export const readTables = async (): Promise<string> =>
  readFileSync(require.resolve('@health-trends/core/foods.txt'), 'utf8');
