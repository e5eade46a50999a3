export { PrimesScreen as default } from '../../features/tools/primes/PrimesScreen';
