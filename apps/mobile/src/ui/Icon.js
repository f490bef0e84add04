import { colors } from '@battigia/theme';
import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icons.json';
import glyphFont from '../../assets/icons.ttf';

// `npm run icon-font` cuts both files from Material Design Icons, to the names that the app uses.
const Glyph = createIconSet(glyphs, 'Icons', glyphFont);

export const iconFiles = Glyph.font;

export function Icon({ name, size = 22, color = 'ink', style }) {
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
