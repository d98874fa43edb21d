export { SharedPortfolioScreen as default } from '@/features/community/screens/SharedPortfolioScreen';
