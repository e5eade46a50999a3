export { PercentagesScreen as default } from '../../features/tools/percentages/PercentagesScreen';
