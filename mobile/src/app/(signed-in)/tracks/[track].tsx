export { TrackScreen as default } from '@/features/lessons/screens/TrackScreen';
