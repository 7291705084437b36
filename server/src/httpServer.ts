import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import { isIPv6, type Socket } from 'node:net';
import { ANSWER_DEADLINE_MS, KEEP_ALIVE_MS } from './config/limits';

/** Time for the refusal at a request's deadline to be sent, before its connection is cut. */
const LAST_WORD_MS = 1000;

export interface RunningServer {
  url: string;
  /** Takes no new connection, lets the requests under way finish, and ends by their deadline whatever callers do. */
  close(): Promise<void>;
}

export async function listen(listener: RequestListener, host: string, port: number): Promise<RunningServer> {
  const cutOffMs = ANSWER_DEADLINE_MS + LAST_WORD_MS;
  const server = createServer({
    requestTimeout: cutOffMs,
    connectionsCheckingInterval: LAST_WORD_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
  });
  /** The last response that each connection still waits for. */
  const unanswered = new Map<Socket, ServerResponse>();

  /** Node's own `close` waits for ever on a connection that is silent or has sent half a request. */
  function cutConnectionsIfDone(): void {
    if (!server.listening && unanswered.size === 0) server.closeAllConnections();
  }

  function forget(socket: Socket): void {
    unanswered.delete(socket);
    cutConnectionsIfDone();
  }

  server.on('connection', (socket) => socket.once('close', () => forget(socket)));
  server.on('request', (request, response) => {
    // One that arrives during a shutdown might be cut off, so the caller is sent to another server.
    if (!server.listening) return void response.writeHead(503, { Connection: 'close' }).end();
    const { socket } = request;
    unanswered.set(socket, response);
    response.once('close', () => unanswered.get(socket) === response && forget(socket));
    listener(request, response);
  });

  await once(server.listen(port, host), 'listening');
  const address = server.address();
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${typeof address === 'object' ? address?.port : port}`,
    async close() {
      const closed = once(server.close(), 'close');
      for (const response of unanswered.values()) response.shouldKeepAlive = false;
      cutConnectionsIfDone();
      const cutOff = setTimeout(() => server.closeAllConnections(), cutOffMs);
      await closed;
      clearTimeout(cutOff);
    },
  };
}

/** Exits by hand, since a download under way would keep the process alive. A second Ctrl-C ends it at once. */
export function closeOnSignals(...servers: RunningServer[]): void {
  const stop = () => void Promise.all(servers.map((server) => server.close())).then(() => process.exit());
  process.once('SIGINT', stop).once('SIGTERM', stop);
}
