export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

// A screen that a link opens has the tabs under it, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
