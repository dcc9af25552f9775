import { getDevUrl } from '../ports';
import { throwIfFailing } from './failures';

import type { Printer } from '@/services/services';

export const printer: Printer = {
  async renderPdf(job) {
    throwIfFailing('printer');
    const response = await fetch(`${getDevUrl('printer')}/pdf`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(job),
    });
    if (!response.ok) throw new Error(`The print server replied with status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
