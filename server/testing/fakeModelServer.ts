import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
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

/** An OpenAI-compatible server on loopback, whose every completion is the test's `reply`. */
export async function startFakeModelServer(reply: Reply, apiKey?: string) {
  const requests: unknown[] = [];
  const server = createServer((request, response) => {
    if (apiKey && request.headers.authorization !== `Bearer ${apiKey}`) return raw(401, '{}')(response);
    if (request.method === 'GET') return raw(200, '{"data":[]}')(response);
    void json(request).then((body) => {
      requests.push(body);
      reply(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => server.close().closeAllConnections());
  const address = server.address();
  const port = typeof address === 'object' ? address?.port : null;
  return { requests, env: { MODEL_URL: `http://127.0.0.1:${port}/v1`, MODEL_NAME: 'any' } };
}
