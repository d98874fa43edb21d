export { FollowRequestsScreen as default } from '@/features/community/screens/FollowRequestsScreen';
