export { FundScreen as default } from '@/features/funds/screens/FundScreen';
