export { ValuationScreen as default } from '@/features/valuation/screens/ValuationScreen';
