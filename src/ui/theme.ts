import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F3F6F7',
  card: '#FFFFFF',
  line: '#DAE3E6',
  fieldBorder: '#7F939A',
  backdrop: '#10242B99',
  chip: '#E0E8EA',
  hero: '#0A5866',
  text: '#10242B',
  muted: '#52666D',
  mutedSoft: '#E8EEF0',
  primary: '#0A5866',
  onPrimary: '#FFFFFF',
  primarySoft: '#DDEEF1',
  danger: '#B3341B',
  dangerSoft: '#FCE9E4',
  success: '#17693F',
  successSoft: '#E1F3E8',
  warning: '#7A5200',
  warningSoft: '#FFF2D2',
  chartAccent: '#D9731A',
  aging: { notYetDue: '#8FB8C0', upTo7: '#EBB548', upTo30: '#E0802B', upTo60: '#C4492A', over60: '#8C1D10' },
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#0C171B',
  card: '#16252B',
  line: '#273A41',
  fieldBorder: '#62787F',
  backdrop: '#000000B3',
  chip: '#273A41',
  hero: '#0B434E',
  text: '#E9F1F3',
  muted: '#9DB1B8',
  mutedSoft: '#22343B',
  primary: '#6CCBDA',
  onPrimary: '#05262C',
  primarySoft: '#173B43',
  danger: '#FF9C85',
  dangerSoft: '#3E1F19',
  success: '#7AD6A0',
  successSoft: '#153324',
  warning: '#F2C566',
  warningSoft: '#382C0E',
  chartAccent: '#E0802B',
  aging: { notYetDue: '#5E8E98', upTo7: '#F2C566', upTo30: '#EE9A4D', upTo60: '#EE7355', over60: '#D9432F' },
};

/** The palette of whatever is drawn on the `hero` colour, which is dark in both themes. */
export const HERO_COLORS: Colors = {
  ...DARK_COLORS,
  card: '#FFFFFF1F',
  line: '#FFFFFF33',
  chip: '#FFFFFF24',
  text: '#FFFFFF',
  muted: '#CDE5EA',
  primary: '#FFFFFF',
  onPrimary: '#0A5866',
  primarySoft: '#FFFFFF24',
  danger: '#FFCDC0',
  dangerSoft: '#8C1D10',
  success: '#A9EBC5',
  warning: '#FFDF99',
  aging: { notYetDue: '#A9D3DA', upTo7: '#FFDF80', upTo30: '#FFAE57', upTo60: '#FF8266', over60: '#F2503C' },
};

/** A colour with a matching `<tone>Soft` background. */
export type Tone = 'muted' | 'primary' | 'danger' | 'success' | 'warning';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, round: 999 } as const;
export const MIN_TOUCH_SIZE = 48;

// No line heights: the system's own leave room for the tall glyphs of Indic scripts.
export const TYPOGRAPHY = StyleSheet.create({
  display: { fontSize: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 19, fontWeight: '600' },
  strong: { fontSize: 16, fontWeight: '500', fontVariant: ['tabular-nums'] },
  body: { fontSize: 15, fontVariant: ['tabular-nums'] },
  label: { fontSize: 13, fontWeight: '500' },
  // The bar variants are for the fixed header and footer.
  barCaption: { fontSize: 13.5, fontVariant: ['tabular-nums'] },
  barBody: { fontSize: 14.5 },
  barAction: { fontSize: 16.5, fontWeight: '500' },
  caption: { fontSize: 13, fontVariant: ['tabular-nums'] },
});

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
