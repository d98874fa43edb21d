export { ChatScreen as default } from '@/features/coach/screens/ChatScreen';
