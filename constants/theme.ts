import type { TextStyle } from 'react-native';

const light = {
  page: '#FFF5F9',
  card: '#FFFFFF',
  hairline: '#EBE1E8',
  /** The edge of a control, at a contrast of 3 against cards. */
  outline: '#8D91A0',
  ink: '#2B3140',
  quiet: '#5D6472',
  blue: '#2F6FA8',
  rose: '#B03E66',
  danger: '#B3364A',
  amber: '#A4520E',
  green: '#25714F',
  teal: '#176B7A',
  violet: '#6B54B3',
  /** Text and glyphs on a solid fill of any of the colours above. */
  onFill: '#FFFFFF',
  pastelRose: '#F6BCD1',
  /** Opaque fills: for what is yours, what is your partner's, and milestones and warnings. */
  blueWash: '#E1EEFA',
  roseWash: '#FCE3EC',
  amberWash: '#FFF2DE',
  toast: '#2B3140',
  onToast: '#FFFFFF',
  toastAction: '#A9D2F7',
  scrim: '#1F16228C',
  shadow: '#7A3A5526',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#17151D',
  card: '#23212C',
  hairline: '#363241',
  outline: '#7C778A',
  ink: '#F3EEF4',
  quiet: '#B0ABBA',
  blue: '#8FC0EC',
  rose: '#F29BBA',
  danger: '#FF97A5',
  amber: '#FFB870',
  green: '#82D3AA',
  teal: '#7ED0DC',
  violet: '#BFAEF7',
  onFill: '#17151D',
  pastelRose: '#6B3A4F',
  blueWash: '#24344A',
  roseWash: '#432938',
  amberWash: '#382B1F',
  toast: '#403B4D',
  onToast: '#FFFFFF',
  toastAction: '#B9DCFA',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export const PALETTES = { light, dark } as const;

/** The colours that text and glyphs may take. */
export type Tone = 'ink' | 'quiet' | 'blue' | 'rose' | 'danger' | 'amber' | 'green' | 'teal' | 'violet';

/** The heart of the tap button and the app icon, the same in light and dark. */
export const HEART = {
  gradient: ['#F48FB1', '#D9527F', '#B03E66'],
  glyph: '#FFFFFF',
} as const;

export const FLAME = { body: '#F5803E', core: '#FFD58A' } as const;

/** A 14% wash for glyphs to sit on. */
export function tint(color: string): string {
  return `${color}24`;
}

/** A wash faint enough that text in the same colour keeps a contrast of 4.5 on it. */
export function faintTint(color: string): string {
  return `${color}12`;
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 8, control: 14, card: 16, panel: 22, dialog: 28, pill: 999 } as const;

export const SIZE = { touch: 44, control: 48, bar: 56, tile: 40, disc: 64, panel: 420, page: 560 } as const;

export const TYPE = {
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  /** Safari zooms in on a field with smaller text. */
  input: { fontSize: 16, fontWeight: '400' },
  hint: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

/** How far text grows where room is fixed, as it is around the tap button. */
export const PINNED_FONT_SCALE = 1.3;
