export { SavingsScreen as default } from '../../features/tools/savings/SavingsScreen';
