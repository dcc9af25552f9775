import type { Clock } from '@/services/services';

const OFFSET_KEY = 'dev.clockOffsetMs';

export const clock: Clock = {
  getNow: () => Date.now() + Number(sessionStorage.getItem(OFFSET_KEY)),
};

/**
 * Moves this tab's clock, which keeps running from there.
 * @param localTime `YYYY-MM-DDTHH:mm:ss`, or `YYYY-MM-DD` for noon.
 */
export function setNow(localTime: string): void {
  const now = Date.parse(localTime.includes('T') ? localTime : `${localTime}T12:00:00`);
  if (Number.isNaN(now)) throw new Error(`localTime is not an ISO date: ${localTime}`);
  sessionStorage.setItem(OFFSET_KEY, String(now - Date.now()));
}
