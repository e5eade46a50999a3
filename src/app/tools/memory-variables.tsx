export { MemoryVariablesScreen as default } from '../../features/tools/memory-variables/MemoryVariablesScreen';
