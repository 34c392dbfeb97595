export { RootLayout as default } from '@/features/shell/layouts/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/CrashScreen';
