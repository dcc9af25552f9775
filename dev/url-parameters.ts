import { setNow } from './stand-ins/clock';

// The parameters are removed from the address, so that the app never sees them. expo-router reads
// the address when it is imported, so the entry imports this module first.

const url = new URL(location.href);

const now = url.searchParams.get('now');
if (now !== null) setNow(now);
let isSampleRequested = url.searchParams.has('sample');

url.searchParams.delete('now');
url.searchParams.delete('sample');
history.replaceState(history.state, '', url);

/** Returns true at most once, so that the sample does not come back after Delete all data. */
export function takeSampleRequest(): boolean {
  const wasRequested = isSampleRequested;
  isSampleRequested = false;
  return wasRequested;
}
