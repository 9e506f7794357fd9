import type { Side } from '../types/records';

export interface SideColors {
  text: string;
  fill: string;
}

export interface Palette {
  isDark: boolean;
  /** Top and bottom. */
  backgroundGradient: readonly [string, string];
  featureGradient: readonly [string, string];
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  /** Text on a fill of the `text` color. */
  textInverse: string;
  accent: string;
  onAccent: string;
  accentText: string;
  secondary: string;
  secondaryText: string;
  secondaryFill: string;
  danger: string;
  onDanger: string;
  /** Fill of round controls and of the pressed state of rows. */
  controlFill: string;
  segmentTrack: string;
  segmentSelection: string;
  cardShadow: string;
  sides: Record<Side, SideColors>;
}

export const lightPalette: Palette = {
  isDark: false,
  backgroundGradient: ['#F8F2E8', '#ECDFCA'],
  featureGradient: ['#F0BF80', '#D5A870'],
  surface: '#FFFBF4',
  surfaceMuted: '#EDE1CE',
  border: '#DFCFB6',
  text: '#26201A',
  textMuted: '#66594A',
  textInverse: '#FFFBF4',
  accent: '#F5853F',
  onAccent: '#26201A',
  accentText: '#9E420C',
  secondary: '#8AA89B',
  secondaryText: '#3B5F51',
  secondaryFill: '#E5E9E0',
  danger: '#AE2D25',
  onDanger: '#FFFFFF',
  controlFill: 'rgba(38, 32, 26, 0.07)',
  segmentTrack: '#EDE1CE',
  segmentSelection: '#FFFBF4',
  cardShadow: '0px 2px 6px rgba(92, 66, 30, 0.1)',
  sides: {
    left: { text: '#2A5F88', fill: '#DCE9F3' },
    right: { text: '#A23A25', fill: '#F8E0D8' },
    other: { text: '#3B5F51', fill: '#DFEAE4' },
  },
};

export const darkPalette: Palette = {
  ...lightPalette,
  isDark: true,
  backgroundGradient: ['#2A2420', '#191614'],
  surface: '#352E28',
  surfaceMuted: '#26211D',
  border: '#4B4137',
  text: '#F3ECE2',
  textMuted: '#BDAE9C',
  textInverse: '#26201A',
  accentText: '#FFB27D',
  secondaryText: '#A5C7B8',
  secondaryFill: '#3C4640',
  danger: '#FF8A80',
  onDanger: '#26201A',
  controlFill: 'rgba(255, 255, 255, 0.13)',
  segmentTrack: '#352E28',
  segmentSelection: '#5E5246',
  cardShadow: '0px 2px 6px rgba(0, 0, 0, 0.2)',
  sides: {
    left: { text: '#9CCBF0', fill: '#24394A' },
    right: { text: '#FFAE9A', fill: '#4F2C24' },
    other: { text: '#A5C7B8', fill: '#2B3D36' },
  },
};

/** For screens that show a picture: dark colors on black in both themes. */
export const immersivePalette: Palette = {
  ...darkPalette,
  backgroundGradient: ['#000000', '#000000'],
};

/** Colors drawn on or over pictures, which do not follow the theme. */
export const overlayColors = {
  backdrop: '#000000',
  scrim: 'rgba(0, 0, 0, 0.62)',
  /** White at 13% over a scrim, as one color. */
  control: 'rgba(40, 40, 40, 0.86)',
  foreground: '#FFFFFF',
  recording: '#C9302C',
  recordButton: '#FA463F',
} as const;

export const ANNOTATION_COLORS = [
  { name: 'Yellow', value: '#FFD84D' },
  { name: 'Blue', value: '#5CC8FF' },
  { name: 'Green', value: '#6EE7A0' },
  { name: 'Red', value: '#FF6B5E' },
  { name: 'White', value: '#FFFFFF' },
] as const;

export const AVATAR_COLORS = [
  '#EDB676',
  '#8AA89B',
  '#9CCBF0',
  '#FFAE9A',
  '#CDB7E3',
] as const;

export function getPalette(colorScheme: string | null | undefined): Palette {
  return colorScheme === 'dark' ? darkPalette : lightPalette;
}
