import type { TextStyle } from 'react-native';

const HEADING_FONT_FAMILY = 'Bitter-Bold';

export const typography = {
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 34, lineHeight: 39 },
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  paragraph: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  labelStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tool: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
