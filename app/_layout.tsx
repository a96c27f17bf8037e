export { RenderErrorScreen as ErrorBoundary } from '@/components/AppRoot/RenderErrorScreen';
export { RootLayout as default } from '@/components/AppRoot/RootLayout';

// Keeps the tabs under a screen that a link opens directly, so that Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };
