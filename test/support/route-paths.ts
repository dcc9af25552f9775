import { readdirSync } from 'node:fs';

const YEAR_QUERY = '?startDate=2027-01-01&endDate=2027-12-31';
const REQUIRED_QUERIES = {
  '/taxes/deductions': `${YEAR_QUERY}&kind=trips`,
  '/taxes/records': `${YEAR_QUERY}&title=Revenue&account=paid&amount=netMinor`,
};

/** `(tabs)/documents/index.tsx` becomes `/documents`. */
function convertToRoutePath(fileName) {
  return `/${fileName}`.replace(/\/\([^)]*\)|(\/index)?\.tsx$/g, '') || '/';
}

/** Returns the path of every route that needs a profile, with parameters as `[name]`. */
export function listProtectedPaths() {
  return readdirSync('src/app/(protected)', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map(convertToRoutePath);
}

/** Returns a link to the route `path`, with the query that it needs to show its own screen. */
export function buildRouteHref(path, parameters) {
  const pathname = path.replace(/\[(\w+)]/, (_match, name) => parameters[name]);
  return pathname + (REQUIRED_QUERIES[path] ?? '');
}
