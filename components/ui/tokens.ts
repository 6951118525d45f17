import type { Accent } from '@/core/preferences';

export type Scheme = 'light' | 'dark';

export const GROUNDS = {
  dark: { paper: '#000000', ink: '#FFFFFF', muted: '#9E9E9E', dim: '#707070', hairline: '#3D3D3D' },
  light: {
    paper: '#FFFFFF',
    ink: '#000000',
    muted: '#666666',
    dim: '#949494',
    hairline: '#D4D4D4',
  },
};

/** Each has a contrast of at least 4.5:1 on its ground. */
export const ACCENTS: Record<Accent, Record<Scheme, string>> = {
  amber: { dark: '#FFB547', light: '#A85400' },
  coral: { dark: '#FF8A70', light: '#C2371A' },
  rose: { dark: '#FF8FC2', light: '#BE1E6B' },
  violet: { dark: '#BFA3FF', light: '#6B3FD4' },
  sky: { dark: '#66C2FF', light: '#0A66B8' },
  mint: { dark: '#5FDDA5', light: '#08784A' },
};

export const TYPEFACE = 'PublicSans';

/** `mostScale` holds the large sizes back, as the systems' own titles are, so words stay whole. */
export const TYPE = {
  hero: { size: 76, line: 88, mostScale: 1 },
  display: { size: 44, line: 54, mostScale: 1.2 },
  action: { size: 26, line: 33, mostScale: 1.5 },
  row: { size: 22, line: 28, mostScale: 1.7 },
  body: { size: 17, line: 24, mostScale: 2 },
  caption: { size: 14, line: 20, mostScale: 2 },
  label: { size: 12, line: 16, mostScale: 1.2 },
};
export type TypeSize = keyof typeof TYPE;

export const SPACE = {
  gutter: 32,
  narrowGutter: 24,
  narrowBelow: 360,
  section: 24,
  touch: 48,
  column: 480,
};
