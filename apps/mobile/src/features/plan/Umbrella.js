import { umbrellaSvg } from '@battigia/theme';
import { SvgAst, parse } from 'react-native-svg';

const drawings = new Map();

// A plan draws hundreds of umbrellas, so each look is parsed once.
function drawingOf(look) {
  if (!drawings.has(look)) drawings.set(look, parse(umbrellaSvg(look)));
  return drawings.get(look);
}

export function Umbrella({ look, size }) {
  return <SvgAst ast={drawingOf(look)} override={{ width: size, height: size }} />;
}
