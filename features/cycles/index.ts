export { presetStore } from './stores/presetStore';
