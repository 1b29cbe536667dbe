export { CycleCalculatorScreen } from './screens/CycleCalculatorScreen';
export { presetStore } from './stores/presetStore';
