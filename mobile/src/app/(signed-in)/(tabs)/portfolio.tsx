export { PortfolioScreen as default } from '@/features/portfolio/screens/PortfolioScreen';
