import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import serveStatic from 'serve-static';

import { getDevPort } from '../../../dev/ports';

const serveFile = serveStatic('dist');
const indexHtml = readFileSync('dist/index.html');

// A path that names no file is a route of the single-page app.
createServer((request, response) => {
  serveFile(request, response, () =>
    response.setHeader('Content-Type', 'text/html').end(indexHtml),
  );
}).listen(getDevPort('app'), 'localhost');
