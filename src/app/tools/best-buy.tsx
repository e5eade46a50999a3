export { BestBuyScreen as default } from '../../features/tools/best-buy/BestBuyScreen';
