import { RenderErrorScreen } from '@/navigation/fallback-screens';

export { ModalStack as default } from '@/navigation/modal-stack';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: RenderErrorScreen };
