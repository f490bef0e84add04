import { marblePeaks, pinewood, village, volcano } from './green.js';
import { cape, fishingPier, headland, seaStacks } from './rocky.js';

export const COASTS = [
  headland,
  pinewood,
  village,
  cape,
  seaStacks,
  volcano,
  marblePeaks,
  fishingPier,
];
