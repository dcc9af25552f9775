/** Reads a parameter and removes it from the address, so that the app's router never sees it. */
export function takeUrlParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  if (value !== null) {
    url.searchParams.delete(name);
    history.replaceState(null, '', url);
  }
  return value;
}
