export { DataSourcesScreen as default } from '@/features/settings/screens/DataSourcesScreen';
