import { colors, fontStack, typeScale } from '@battigia/theme';

// Many mail programs drop style sheets and inheritance, so each piece of text carries its own style.

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

function textStyle({ size, lineHeight, weight }, color) {
  const font = `font-family:${fontStack};font-size:${size}px;font-weight:${weight}`;
  return `margin:0;${font};line-height:${lineHeight}px;color:${color};word-break:break-word;`;
}

/** Inline styles by type and colour, as in `type.note.mute`. */
export const type = mapValues(typeScale, (face) =>
  mapValues(colors, (color) => textStyle(face, color)),
);
