export { TipSplitScreen as default } from '../../features/tools/tip-split/TipSplitScreen';
