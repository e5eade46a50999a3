export { DiscountTaxMarginScreen as default } from '../../features/tools/discount-tax-margin/DiscountTaxMarginScreen';
