import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import * as z from 'zod';

type Send = (response: ServerResponse, bytes: Buffer) => void;

/** Serves one file by byte range at every path. Each of `faults` takes the place of one answer. */
export async function startFileServer(file: Buffer) {
  const faults: Send[] = [];
  const starts: number[] = [];
  const sendRange: Send = (response, bytes) =>
    response.writeHead(bytes.length > 0 ? 206 : 416, { 'content-length': bytes.length }).end(bytes);
  const server = createServer((request, response) => {
    const [start = 0, last = file.length - 1] = request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
    starts.push(start);
    (faults.shift() ?? sendRange)(response, file.subarray(start, last + 1));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return {
    url: `http://127.0.0.1:${port}`,
    faults,
    starts,
    close: () => server.close().closeAllConnections(),
  };
}
