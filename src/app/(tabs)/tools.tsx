export { ToolsScreen as default } from '../../features/tools/grid/ToolsScreen';
