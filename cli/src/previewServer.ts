import { listen, type RunningServer } from '@health-trends/server';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { basename } from 'node:path';

interface PreviewOptions {
  /** The app's web build. */
  folder: string;
  backendUrl: string;
  exportPath?: string;
  port: number;
}

const LOOPBACK = '127.0.0.1';
const OWN_NAMES = [LOOPBACK, 'localhost'];

function previewApp({ folder, backendUrl, exportPath }: PreviewOptions): Hono {
  const app = new Hono();
  // Another site could point a name of its own at this computer, and then read the export.
  app.use(async (c, next) =>
    OWN_NAMES.includes(new URL(c.req.url).hostname) ? next() : c.text('Unknown host.', 403),
  );
  app.all('/api/*', (c) => {
    // curl sends this with a large photo. Node has answered it already, and `fetch` refuses to pass it on.
    c.req.raw.headers.delete('Expect');
    const url = backendUrl + c.req.path.slice('/api'.length);
    return proxy(url, { raw: c.req.raw }).catch(() => c.body(null, 502));
  });

  if (exportPath) {
    // Once the preview has the export it keeps it, so later visits need not read it again.
    let isTaken = false;
    const address = `/?export=${encodeURIComponent(`/export/${encodeURIComponent(basename(exportPath))}`)}`;
    app.get('/', async (c, next) => (isTaken || c.req.query('export') ? next() : c.redirect(address)));
    app.get('/export/*', serveStatic({ path: exportPath, onFound: () => void (isTaken = true) }));
  }

  // Every file but the page has its content's hash in its name.
  app.use(async (c, next) => {
    c.header(
      'Cache-Control',
      /^\/(_expo|assets)\//.test(c.req.path) ? 'max-age=31536000, immutable' : 'no-cache',
    );
    await next();
  });
  app.use(serveStatic({ root: folder }));
  return app;
}

export const servePreview = (options: PreviewOptions): Promise<RunningServer> =>
  listen(getRequestListener(previewApp(options).fetch), LOOPBACK, options.port).catch((cause: unknown) => {
    throw new Error(`The preview cannot listen on port ${options.port}; choose another PREVIEW_PORT.`, {
      cause,
    });
  });
