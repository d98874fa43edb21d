export { GlossaryScreen as default } from '@/features/lessons/screens/GlossaryScreen';
