import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';

import {
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import { buildIdentityClaims, type LocalIssuer } from './local-issuer';
import { getDevPort, getDevUrl, LOOPBACK_HOST } from '../ports';
import { TEST_LOGINS } from '../test-logins';

/** Passes the authorization request on to /authorize, with the chosen address as `login_hint`. */
const ACCOUNT_CHOOSER_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Choose a test login</title>
<style>
  body { font: 16px system-ui; max-width: 22rem; margin: 2rem auto; padding: 0 1rem }
  button, input { box-sizing: border-box; width: 100%; margin: 0.4rem 0; padding: 0.8rem; font: inherit }
</style>
<script>
  function signIn(email) {
    location.href = '/authorize' + location.search + '&login_hint=' + encodeURIComponent(email);
  }
</script>
<h1>Choose a test login</h1>
<p>This page stands in for Google during development.</p>
${TEST_LOGINS.map((email) => `<button onclick="signIn(this.textContent)">${email}</button>`).join('')}
<form onsubmit="event.preventDefault(); signIn(this.email.value)">
  <p><label>Another address <input name="email" type="email" required></label>
  <button>Continue</button>
</form>`;

function parseUrl(request: IncomingMessage): URL {
  return new URL(request.url ?? '/', getDevUrl('identity'));
}

/** Serves oauth2-mock-server's authorization code flow behind an account chooser. */
export async function startIdentityProvider({ oauthIssuer }: LocalIssuer): Promise<Server> {
  const service = new OAuth2Service(oauthIssuer);
  const emailsByCode = new Map<unknown, string | null>();

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: IncomingMessage) => {
    emailsByCode.set(
      url.searchParams.get('code'),
      parseUrl(request).searchParams.get('login_hint'),
    );
  });
  service.on('beforeTokenSigning', (token: MutableToken, request: TokenRequestIncomingMessage) => {
    const email = emailsByCode.get(request.body.code);
    if (email) Object.assign(token.payload, buildIdentityClaims(email));
  });

  const server = createServer((request, response) => {
    if (parseUrl(request).pathname === '/choose-account') {
      response.writeHead(200, { 'content-type': 'text/html' }).end(ACCOUNT_CHOOSER_PAGE);
    } else {
      service.requestHandler(request, response);
    }
  });
  await once(server.listen(getDevPort('identity'), LOOPBACK_HOST), 'listening');
  return server;
}
