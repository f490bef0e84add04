import { useFormats } from '../../locales';

/** Words a row's price. If its spots differ, that is `€25–€30` in full and `€25+` in short. */
export function useRowPrices() {
  const { price } = useFormats();
  return {
    priceRange: ({ lowestCents, highestCents }) =>
      [...new Set([lowestCents, highestCents])].map(price).join('–'),
    priceFrom: ({ lowestCents, highestCents }) =>
      price(lowestCents) + (highestCents > lowestCents ? '+' : ''),
  };
}
