export { NewTrayScreen } from './screens/NewTrayScreen';
export { SavedTrayScreen } from './screens/SavedTrayScreen';
export { TrayListScreen } from './screens/TrayListScreen';
export { trayStore } from './stores/trayStore';
