export { FractionsScreen as default } from '../../features/tools/fractions/FractionsScreen';
