import * as z from 'zod';
import type { ModelServerConfig } from '../../config/config';
import { fetchBounded } from './transport';

const PROBE_TIMEOUT_MS = 10_000;

/** Ollama's list is null while it has no model. */
const listSchema = z.object({ data: z.array(z.object({ id: z.string() })).nullable() });

/**
 * Rejects if the server is down, frozen, starting or refuses the key. Otherwise gives its models' names, or null
 * where the address has no such list. It makes the model do no work.
 */
export async function listModels({ url, apiKey }: ModelServerConfig): Promise<string[] | null> {
  const response = await fetchBounded(`${url}/models`, {
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  });
  const { status } = response;
  if (status === 401 || status === 403)
    throw new Error(`The model server answered with status ${status}. Check MODEL_API_KEY.`);
  if (status > 501) throw new Error(`The model server answered with status ${status}.`);
  const { data: list } = listSchema.safeParse(await response.json().catch(() => null));
  return list ? (list.data ?? []).map(({ id }) => id) : null;
}
