export { AnalysisScreen as default } from '@/features/analysis/screens/AnalysisScreen';
