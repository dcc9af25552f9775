export { TabStack as default } from '@/navigation/tab-stack';

export const unstable_settings = {
  dashboard: { anchor: 'index' },
  documents: { anchor: 'documents/index' },
  clients: { anchor: 'clients/index' },
  more: { anchor: 'more' },
};
