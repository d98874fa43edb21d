export { RiskEditorScreen as default } from '@/features/settings/screens/ProfileEditorScreens';
