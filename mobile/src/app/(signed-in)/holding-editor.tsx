export { HoldingEditorScreen as default } from '@/features/portfolio/screens/HoldingEditorScreen';
