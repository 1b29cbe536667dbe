export { ErrorScreen as ErrorBoundary } from '@/shell/ErrorScreen';
export {
  RootLayout as default,
  ROOT_ROUTE_SETTINGS as unstable_settings,
} from '@/shell/RootLayout';
