export { ResearchScreen as default } from '@/features/market/screens/ResearchScreen';
