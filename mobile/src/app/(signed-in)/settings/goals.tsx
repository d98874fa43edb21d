export { GoalsEditorScreen as default } from '@/features/settings/screens/ProfileEditorScreens';
