export { FollowersScreen as default } from '@/features/settings/screens/FollowersScreen';
