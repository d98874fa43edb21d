export { InviteScreen as default } from '@/features/settings/screens/InviteScreen';
