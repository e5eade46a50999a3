export { HistoryDetailScreen as default } from '../../features/history/detail/HistoryDetailScreen';
