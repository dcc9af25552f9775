import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { getDevPort } from './ports';

/** Serves the web export in `directory` on the app's port. */
export function serveWebBuild(directory: string): Server {
  // Each exported file, other than the page, has its content hash in its name.
  const serveFile = serveStatic(directory, { index: false, immutable: true, maxAge: '1y' });
  const indexHtml = readFileSync(path.join(directory, 'index.html'));

  // A path that names no file is a route of the single-page app.
  return createServer((request, response) => {
    serveFile(request, response, () =>
      response.setHeader('Content-Type', 'text/html').end(indexHtml),
    );
  }).listen(getDevPort('app'), 'localhost');
}
