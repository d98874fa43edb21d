export { HomeScreen as default } from '@/features/portfolio/screens/HomeScreen';
