import { Rational } from '../../engine';
import { roundToCents } from './money';
import { applyPercentChange, calculatePercentage, reversePercentChange } from './percentages';

// Each price rounds to cents once, and the tax, discount or profit is a difference of rounded
// prices, so the parts always add up.

interface TaxBreakdown {
  netPrice: Rational;
  tax: Rational;
  grossPrice: Rational;
}

interface DiscountBreakdown {
  originalPrice: Rational;
  discount: Rational;
  /** After the discount and before tax. */
  salePrice: Rational;
  tax: Rational;
  finalPrice: Rational;
}

interface MarginBreakdown {
  cost: Rational;
  price: Rational;
  profit: Rational;
  /** null when price is 0. */
  marginPercent: Rational | null;
  /** null when cost is 0. */
  markupPercent: Rational | null;
}

function createTaxBreakdown(exactNetPrice: Rational, exactGrossPrice: Rational): TaxBreakdown {
  const netPrice = roundToCents(exactNetPrice);
  const grossPrice = roundToCents(exactGrossPrice);
  return { netPrice, tax: grossPrice.subtract(netPrice), grossPrice };
}

export function addTax(netPrice: Rational, taxPercent: Rational): TaxBreakdown {
  return createTaxBreakdown(netPrice, applyPercentChange(netPrice, taxPercent));
}

export function removeTax(grossPrice: Rational, taxPercent: Rational): TaxBreakdown {
  return createTaxBreakdown(reversePercentChange(grossPrice, taxPercent), grossPrice);
}

function createDiscountBreakdown(
  exactOriginalPrice: Rational,
  { netPrice, tax, grossPrice }: TaxBreakdown,
): DiscountBreakdown {
  const originalPrice = roundToCents(exactOriginalPrice);
  return {
    originalPrice,
    discount: originalPrice.subtract(netPrice),
    salePrice: netPrice,
    tax,
    finalPrice: grossPrice,
  };
}

/** Tax applies to the discounted price. */
export function applyDiscount(
  originalPrice: Rational,
  discountPercent: Rational,
  taxPercent = Rational.ZERO,
): DiscountBreakdown {
  const salePrice = roundToCents(applyPercentChange(originalPrice, discountPercent.negate()));
  return createDiscountBreakdown(originalPrice, addTax(salePrice, taxPercent));
}

/** Finds the original price. Throws RangeError when discountPercent is 100. */
export function reverseDiscount(
  finalPrice: Rational,
  discountPercent: Rational,
  taxPercent = Rational.ZERO,
): DiscountBreakdown {
  const taxBreakdown = removeTax(finalPrice, taxPercent);
  return createDiscountBreakdown(
    reversePercentChange(taxBreakdown.netPrice, discountPercent.negate()),
    taxBreakdown,
  );
}

export function calculateMargin(cost: Rational, price: Rational): MarginBreakdown {
  const profit = price.subtract(cost);
  return {
    cost,
    price,
    profit,
    marginPercent: price.isZero() ? null : calculatePercentage(profit, price),
    markupPercent: cost.isZero() ? null : calculatePercentage(profit, cost),
  };
}

export function calculatePriceForMargin(cost: Rational, marginPercent: Rational): Rational {
  if (marginPercent.compare(Rational.HUNDRED) >= 0) {
    throw new RangeError(`marginPercent must be below 100, got ${marginPercent.toString()}`);
  }
  return roundToCents(reversePercentChange(cost, marginPercent.negate()));
}

export function calculatePriceForMarkup(cost: Rational, markupPercent: Rational): Rational {
  return roundToCents(applyPercentChange(cost, markupPercent));
}
