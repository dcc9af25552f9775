import { serveWebBuild } from '../../../dev/serve-web-build';

serveWebBuild('dist');
