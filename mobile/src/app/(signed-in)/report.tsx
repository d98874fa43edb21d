export { ReportScreen as default } from '@/features/community/screens/ReportScreen';
