export { SituationScreen as default } from '@/features/planning/screens/SituationScreen';
