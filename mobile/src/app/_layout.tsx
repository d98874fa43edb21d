export { CrashScreen as ErrorBoundary } from '@/navigation/CrashScreen';
export { RootNavigator as default } from '@/navigation/RootNavigator';
