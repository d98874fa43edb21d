export { DataProvenanceScreen as default } from '@/features/settings/screens/DataProvenanceScreen';
