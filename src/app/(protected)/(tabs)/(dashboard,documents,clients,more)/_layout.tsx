export { TabStack as default } from '@/navigation/tab-stack';

// Each of the other groups is anchored by default at the route that has its name.
export const unstable_settings = { dashboard: { anchor: 'index' } };
