export { StatisticsScreen as default } from '../../features/tools/statistics/StatisticsScreen';
