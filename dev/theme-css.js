import { colors, fontStack, radii, shadows, sizes, space, typeScale } from '@battigia/theme';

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

/** The theme's tokens as CSS declarations: `--color-sea`, `--space-lg`, `--font-body` and so on. */
export const THEME_VARIABLES = Object.entries(TOKENS)
  .flatMap(([kind, tokens]) =>
    Object.entries(tokens).map(([name, token]) => `--${kind}-${name}: ${toCss(token)}`),
  )
  .join('; ');
