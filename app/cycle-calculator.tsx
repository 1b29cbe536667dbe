export { CycleCalculatorScreen as default } from '@/features/cycles';
