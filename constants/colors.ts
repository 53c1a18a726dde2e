export type Status = 'good' | 'warning' | 'bad' | 'info' | 'neutral';

export interface Palette {
  page: string;
  card: string;
  well: string;
  line: string;
  text: string;
  quiet: string;
  /** Text on a surface painted with `text`, such as the primary button. */
  inverse: string;
  accent: string;
  onAccent: string;
  scrim: string;
  shadow: string;
  status: Record<Status, { ink: string; fill: string }>;
}

export const lightPalette: Palette = {
  page: '#FAFAFD',
  card: '#FFFFFF',
  well: '#EAEDF2',
  line: '#E3E5EC',
  text: '#1E1E28',
  quiet: '#5F6673',
  inverse: '#FFFFFF',
  accent: '#55C49A',
  onAccent: '#1E1E28',
  scrim: 'rgba(15, 15, 30, 0.55)',
  shadow: '0 6px 18px rgba(30, 30, 40, 0.07)',
  status: {
    good: { ink: '#0B7547', fill: '#E3F6EC' },
    warning: { ink: '#8A5A00', fill: '#FCF1D6' },
    bad: { ink: '#B92B2B', fill: '#FDE8E8' },
    info: { ink: '#3D52D5', fill: '#E8EBFC' },
    neutral: { ink: '#5F6673', fill: '#EAEDF2' },
  },
};

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#0F0F1E',
  card: '#16162A',
  well: '#23233A',
  line: '#2A2A42',
  text: '#E8E8F2',
  quiet: '#A9ABBD',
  inverse: '#0F0F1E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 6px 18px rgba(0, 0, 0, 0.25)',
  status: {
    good: { ink: '#5FD9A0', fill: '#15302C' },
    warning: { ink: '#F0C24B', fill: '#352D1E' },
    bad: { ink: '#FF8A8A', fill: '#3A1E2B' },
    info: { ink: '#A3B0FF', fill: '#22264D' },
    neutral: { ink: '#A9ABBD', fill: '#23233A' },
  },
};

export const HERO_GRADIENT = ['#2D2D42', '#1E1E28'] as const;
export const HERO_GLOW = 'rgba(255, 255, 255, 0.06)';

/** For whatever is drawn on the hero gradient, in both themes. */
export const heroPalette: Palette = {
  ...darkPalette,
  card: '#34344A',
  well: '#3C3C4F',
  line: '#4B4B5E',
  text: '#FFFFFF',
  quiet: '#B9BAC9',
  status: { ...darkPalette.status, neutral: { ink: '#FFFFFF', fill: '#4B4B5E' } },
};
