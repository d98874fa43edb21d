export { MarketsScreen as default } from '@/features/market/screens/MarketsScreen';
