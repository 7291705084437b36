import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterTest } from './helpers';

/** The start of a request that declares a body of `length` bytes. */
export const uploadHead = (path: string, length: number) =>
  `POST ${path} HTTP/1.1\r\nHost: test\r\nX-Install-Id: ${randomUUID()}\r\n` +
  `Content-Type: multipart/form-data; boundary=x\r\nContent-Length: ${length}\r\n\r\n`;

/** Sends these bytes to a test's server, and then stalls. */
export async function stallAfter(url: string, ...parts: (string | Buffer)[]) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  afterTest(() => socket.destroy());
  let received = '';
  socket.on('data', (chunk) => (received += String(chunk))).on('error', () => {});
  await once(socket, 'connect');
  for (const part of parts) await new Promise((resolve) => socket.write(part, resolve));
  return { socket, received: () => received };
}
