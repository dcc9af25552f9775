export { RenderErrorScreen as ErrorBoundary } from '@/navigation/fallback-screens';
export { RootStack as default } from '@/navigation/root-stack';
