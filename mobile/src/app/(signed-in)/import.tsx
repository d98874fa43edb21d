export { ImportScreen as default } from '@/features/portfolio/screens/ImportScreen';
