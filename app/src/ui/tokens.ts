export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const fontSize = { caption: 13, body: 15, title: 17, heading: 22, headline: 40 } as const;
export const RADIUS = 6;
export const TARGET = 44;
export const WIDE_FROM = 840;

const light = {
  page: '#FFFFFF',
  tint: '#EFF5FB',
  rule: '#BFD4E8',
  outline: '#7C8BA1',
  ink: '#17233B',
  pencil: '#56637A',
  accent: '#1656B8',
  onAccent: '#FFFFFF',
  highlighter: '#FFEE8A',
  over: '#12704A',
  under: '#96500A',
  danger: '#B9262E',
  scrim: '#0B1220A6',
};
export type Colors = typeof light;

const dark: Colors = {
  page: '#12161F',
  tint: '#1B2332',
  rule: '#33425A',
  outline: '#6B7B94',
  ink: '#E9EEF6',
  pencil: '#A3B0C4',
  accent: '#8AB8FF',
  onAccent: '#0B1730',
  highlighter: '#57501A',
  over: '#6FD6A4',
  under: '#F2B765',
  danger: '#FF9A9A',
  scrim: '#000000B3',
};

export const COLORS = { light, dark } as const;
export type Scheme = keyof typeof COLORS;
