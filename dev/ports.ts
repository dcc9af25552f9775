const DEFAULT_APP_PORT = 8081;

const PORT_OFFSETS = { app: 0, printer: 1, api: 2, identity: 3, smtp: 4, inbox: 5 };

export type DevServerName = keyof typeof PORT_OFFSETS;

export const LOOPBACK_HOST = '127.0.0.1';

/** In Node the ports count up from DEV_PORT; in the browser, from the port of the page. */
export function getDevPort(name: DevServerName): number {
  const appPort = globalThis.location?.port ?? process.env.DEV_PORT ?? DEFAULT_APP_PORT;
  return Number(appPort) + PORT_OFFSETS[name];
}

export function getDevUrl(name: DevServerName): string {
  // Expo binds Metro to the name `localhost`, which can resolve to either IP version.
  return `http://${name === 'app' ? 'localhost' : LOOPBACK_HOST}:${getDevPort(name)}`;
}
