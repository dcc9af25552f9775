/** Android also delivers the sign-in redirect as a deep link, which must not change the screen. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!link.path.includes('/oauthredirect')) return link.path;
  return link.initial ? '/' : null;
}
