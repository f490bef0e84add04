/** Colours that only the drawings use. */
export const paints = {
  canvas: '#FFFDF7',
  wood: '#9A6B3F',
  bark: '#6B4A38',
  straw: '#D9A752',
  red: '#E04A3A',
  terracotta: '#C4603F',
  lemon: '#FFC533',
  stone: '#D9C3A0',
  rock: '#A9957F',
  scrub: '#5E9C62',
  pine: '#276A4E',
  shadow: '#3A1236',
  shutter: '#35525E',
};

export const PLASTERS = ['#F9D56E', '#F4978E', '#FFF3DC', '#F2A65A', '#FBC4AB', '#E8705F'];
