import { colors } from '../tokens.js';

/** Times of day. Everything far away takes on a `strength` of the light's `tint`. */
export const LIGHTS = {
  dawn: {
    sky: ['#9DB4F0', '#E3CBEE', '#FFE2CF'],
    sun: '#FFFAE8',
    sunY: 136,
    cloud: '#FFF1F0',
    tint: '#A497D6',
    strength: 0.2,
    sand: '#F8E3C8',
  },
  morning: {
    sky: ['#7CCBF0', '#BDE8F6', '#FFF6DC'],
    sun: '#FFE9A0',
    sunY: 104,
    cloud: '#FFFFFF',
    tint: '#7FB6CF',
    strength: 0.1,
    sand: '#FAE9C2',
  },
  noon: {
    sky: ['#3F9BEE', '#86C6FA', '#D9F1FF'],
    sun: '#FFF7CC',
    sunY: 88,
    cloud: '#FFFFFF',
    tint: '#6BA3DB',
    strength: 0.04,
    sand: '#F9E4B4',
  },
  afternoon: {
    sky: ['#74C4D6', '#D5E8CF', '#FFDF9E'],
    sun: '#FFFBE6',
    sunY: 116,
    cloud: '#FFFAEB',
    tint: '#B5A583',
    strength: 0.12,
    sand: '#F7DCA6',
  },
  golden: {
    sky: ['#FFAE80', '#FFD09A', '#FFEFC2'],
    sun: '#FFFDF0',
    sunY: 132,
    cloud: '#FFF3DD',
    tint: '#CC8C78',
    strength: 0.16,
    sand: '#F8DAA8',
  },
  sunset: {
    sky: ['#6F62BE', '#F58E96', '#FFCB7D'],
    sun: '#FFF2BD',
    sunY: 160,
    cloud: '#FFD0B5',
    tint: '#74509B',
    strength: 0.3,
    sand: '#F2CBA4',
  },
};

/** From the horizon to the shore. */
export const WATERS = [
  ['#1565C4', '#229FDB', '#7FE0E2'],
  ['#0C86B8', '#1FBFCF', '#A2F0DF'],
  ['#0B7590', '#1BAAA6', '#93E5C8'],
  ['#164A9E', '#2B83D3', '#8AD5EE'],
];

export const CLOTHS = [
  colors.sea,
  colors.sea,
  colors.deep,
  '#F5791A',
  '#E04A3A',
  '#F7B500',
  '#1B8A5A',
  '#E8588A',
  '#7A5AC8',
  '#A92C48',
];
