/** The operators' line colours, toned to hold on both papers. */
export const lineColours = {
  red: '#E2383F',
  yellow: '#F2B90F',
  blue: '#2B6FDB',
  green: '#1B9E55',
  violet: '#7B52C9',
  purple: '#9A45B8',
  pink: '#F58DB4',
  magenta: '#C92F8C',
  grey: '#8D93A1',
  orange: '#F5821F',
  aqua: '#1FBFCB',
  slate: '#5D7087',
};

export const papers = {
  light: { land: '#FFFFFF', water: '#DCEDF8', text: '#1E1E28', quiet: '#5F6673' },
  dark: { land: '#16162A', water: '#1B2D4A', text: '#E8E8F2', quiet: '#A9ABBD' },
};

export type Scheme = keyof typeof papers;
export type Paper = (typeof papers)[Scheme];

const { yellow, pink, grey, orange, aqua } = lineColours;

export const textOn = (lineColour: string) =>
  [yellow, pink, grey, orange, aqua].includes(lineColour) ? papers.light.text : papers.light.land;
