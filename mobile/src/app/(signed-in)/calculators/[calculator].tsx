export { CalculatorScreen as default } from '@/features/lessons/screens/CalculatorScreen';
