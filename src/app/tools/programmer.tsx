export { ProgrammerScreen as default } from '../../features/tools/programmer/ProgrammerScreen';
