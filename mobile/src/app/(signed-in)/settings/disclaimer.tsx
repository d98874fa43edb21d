export { DisclaimerScreen as default } from '@/features/settings/screens/DisclaimerScreen';
