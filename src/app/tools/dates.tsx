export { DatesScreen as default } from '../../features/tools/dates/DatesScreen';
