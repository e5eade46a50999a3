export { GraphScreen as default } from '../../features/tools/graph/GraphScreen';
