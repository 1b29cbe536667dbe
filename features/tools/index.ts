export { ToolsScreen } from './screens/ToolsScreen';
