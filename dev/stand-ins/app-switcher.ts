import type { AppSwitcher } from '@/services/services';

/** A browser has no app switcher. */
export const appSwitcher: AppSwitcher = {
  hidePreview: async () => undefined,
  showPreview: async () => undefined,
};
