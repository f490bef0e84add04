import { colors, fontStack, radii, shadows, sizes, space, typeScale } from './tokens.js';

const TOKENS = {
  color: colors,
  shadow: shadows,
  space,
  radius: radii,
  size: sizes,
  font: typeScale,
};

function toCss(token) {
  if (typeof token === 'string') return token;
  if (typeof token === 'number') return `${token}px`;
  return `${token.weight} ${token.size}px/${token.lineHeight}px ${fontStack}`;
}

/** The tokens by their names in CSS: `--color-sea`, `--space-lg`, `--font-body` and so on. */
export function cssVariables() {
  const variablesOf = ([kind, tokens]) =>
    Object.entries(tokens).map(([name, token]) => [`--${kind}-${name}`, toCss(token)]);
  return Object.fromEntries(Object.entries(TOKENS).flatMap(variablesOf));
}
