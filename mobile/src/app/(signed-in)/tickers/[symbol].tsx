export { TickerScreen as default } from '@/features/market/screens/TickerScreen';
