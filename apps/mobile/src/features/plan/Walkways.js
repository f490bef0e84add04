import { colors, space } from '@battigia/theme';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { WALKWAY_SIZE } from './usePlanLayout';

const PLANK = 6;
const PLANK_AND_GAP = 8;

/** Only the stretches near the view: one drawing as long as a large beach would exhaust memory. */
export function Walkways({ plan, area }) {
  const across = stretchOf(area.left, area.right, plan.width);
  const down = stretchOf(area.top, area.bottom, plan.height);
  if (across.length <= 0 || down.length <= 0) return null;

  return (
    <>
      {plan.walkwaysAlongSea.filter(down.holds).map((top) => (
        <Planks key={top} left={across.start} top={top} length={across.length} />
      ))}
      {plan.walkwaysToSea.filter(across.holds).map((left) => (
        <Planks key={left} upright left={left} top={down.start} length={down.length} />
      ))}
    </>
  );
}

// It starts on a whole plank, so the boards stay put as the stretch moves.
function stretchOf(from, to, limit) {
  const start = Math.max(0, from - (from % PLANK_AND_GAP));
  const holds = (offset) => offset + WALKWAY_SIZE > from && offset < to;
  return { start, length: Math.min(to, limit) - start, holds };
}

const Planks = memo(function Planks({ upright, left, top, length }) {
  const middle = WALKWAY_SIZE / 2;
  const [width, height] = upright ? [WALKWAY_SIZE, length] : [length, WALKWAY_SIZE];
  const line = upright
    ? { x1: middle, y1: 0, x2: middle, y2: length }
    : { x1: 0, y1: middle, x2: length, y2: middle };
  return (
    <Svg aria-hidden width={width} height={height} style={[styles.planks, { left, top }]}>
      <Line
        {...line}
        stroke={colors.boardwalk}
        strokeWidth={WALKWAY_SIZE - space.xs}
        strokeDasharray={[PLANK, PLANK_AND_GAP - PLANK]}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  planks: { position: 'absolute', backgroundColor: colors.sand },
});
