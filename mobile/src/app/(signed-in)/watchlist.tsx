export { WatchedTickersScreen as default } from '@/features/market/screens/WatchedTickersScreen';
