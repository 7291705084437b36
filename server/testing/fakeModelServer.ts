import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { afterTest } from './helpers';

type Reply = (response: ServerResponse) => void;

export const raw =
  (status: number, body: string): Reply =>
  (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(body);

export function completion(answer: unknown, finishReason = 'stop'): Reply {
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return raw(
    200,
    JSON.stringify({ choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] }),
  );
}

interface Setup {
  apiKey?: string;
  /** The models that it has. */
  names?: string[];
  /** Answers in place of the server, trial calls included. */
  refuse?: (body: unknown) => Reply | false | undefined;
}

const callSchema = z.looseObject({ model: z.string() });

/**
 * An OpenAI-compatible server on loopback, with Ollama's statuses for a wrong path or name. It answers the backend's
 * trial calls itself, and records and gives the test's `reply` to all others.
 */
export async function startFakeModelServer(reply: Reply, { apiKey, names = ['any'], refuse }: Setup = {}) {
  const requests: unknown[] = [];

  async function replyTo(request: IncomingMessage): Promise<Reply> {
    if (apiKey && request.headers.authorization !== `Bearer ${apiKey}`) return raw(401, '{}');
    if (request.url === '/v1/models')
      return raw(200, JSON.stringify({ data: names.length > 0 ? names.map((id) => ({ id })) : null }));
    if (request.url !== '/v1/chat/completions') return raw(404, '404 page not found');
    const body = callSchema.parse(await json(request));
    const refusal = refuse?.(body);
    if (refusal) return refusal;
    if (!names.some((name) => name.split(':')[0] === body.model)) return raw(404, '{}');
    if (JSON.stringify(body).includes('isReady')) return completion({ isReady: true });
    requests.push(body);
    return reply;
  }

  const server = createServer((request, response) => {
    replyTo(request).then(
      (answer) => answer(response),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  afterTest(stop);
  const address = server.address();
  const port = typeof address === 'object' ? address?.port : null;
  return { requests, stop, env: { MODEL_URL: `http://127.0.0.1:${port}/v1`, MODEL_NAME: 'any' } };
}
