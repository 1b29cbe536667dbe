export { trayStore } from './stores/trayStore';
