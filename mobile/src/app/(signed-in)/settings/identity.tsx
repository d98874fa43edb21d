export { IdentityEditorScreen as default } from '@/features/settings/screens/ProfileEditorScreens';
