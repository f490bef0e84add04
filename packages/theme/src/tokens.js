export const colors = {
  sea: '#1257B8',
  seaSoft: '#E5EFFF',
  deep: '#0A2F66',
  shallows: '#7BD3E6',
  sun: '#FF8F2B',
  sunSoft: '#FFEBD6',
  sunInk: '#8A3B00',
  sunOnDark: '#FFBE7D',
  sand: '#FBF0DA',
  sandShade: '#D2C8B5',
  sandLine: '#96876B',
  sandInk: '#6B5F4A',
  boardwalk: '#E2C795',
  ok: '#1E7A46',
  okSoft: '#E0F4E8',
  danger: '#B3261E',
  dangerSoft: '#FCE8E6',
  heart: '#D92D3A',
  season: '#7A5AC8',
  seasonSoft: '#E9E1FA',
  ink: '#17212F',
  mute: '#566274',
  muteSoft: '#EEF1F5',
  outline: '#C5CEDB',
  line: '#E1E6EE',
  bg: '#F7F9FC',
  white: '#FFFFFF',
  scrim: 'rgba(23, 33, 47, 0.6)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touch: 44, button: 52, column: 480 };

export const shadows = {
  card: '0 1px 3px rgba(23, 33, 47, 0.08), 0 2px 8px rgba(23, 33, 47, 0.05)',
  raised: '0 4px 24px rgba(23, 33, 47, 0.16)',
};

export const typeScale = {
  figure: { size: 36, lineHeight: 42, weight: 800 },
  title: { size: 27, lineHeight: 33, weight: 800 },
  large: { size: 22, lineHeight: 28, weight: 700 },
  heading: { size: 18, lineHeight: 24, weight: 700 },
  strong: { size: 15, lineHeight: 21, weight: 700 },
  body: { size: 15, lineHeight: 21, weight: 400 },
  label: { size: 13, lineHeight: 18, weight: 600 },
  note: { size: 13, lineHeight: 18, weight: 400 },
  tag: { size: 12, lineHeight: 16, weight: 700 },
  tight: { size: 11, lineHeight: 16, weight: 600 },
};

/** For pages and e-mails, where Inter may be missing. */
export const fontStack = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
