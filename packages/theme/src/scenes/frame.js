// A wide crop keeps y 53 to 347 and a square one keeps x 160 to 560, so what matters lies there.

export const WIDTH = 720;
export const HEIGHT = 400;
export const HORIZON = 172;
export const WATERLINE = 258;

/** The outline of all that lies below a wavy line, which begins left of the frame at `start`. */
export function belowWave({ start, y, height }) {
  return `M${start} ${y}q90 ${-height} 180 0${'t180 0'.repeat(5)}V${HEIGHT}H${start}Z`;
}
