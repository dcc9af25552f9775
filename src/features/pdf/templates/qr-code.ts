import { encode } from 'uqr';

import { html, type Html } from '../page/html';

const QUIET_ZONE_MODULES = 4;

/** Renders `payload` as one SVG path, so that no seams show between modules at any zoom. */
export function renderQrCode(payload: string): Html {
  const { size, data } = encode(payload, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return html`<svg viewBox="0 0 ${size} ${size}" aria-hidden="true">
    <rect width="${size}" height="${size}" fill="#fff" />
    <path d="${path}" />
  </svg>`;
}
