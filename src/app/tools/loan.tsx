export { LoanScreen as default } from '../../features/tools/loan/LoanScreen';
