import { Platform } from 'react-native';

export const light = {
  canvas: '#F7F4ED',
  surface: '#FFFFFF',
  sunken: '#EDE8DC',
  ink: '#15162E',
  muted: '#585A70',
  line: '#DDD7C8',
  edge: '#7C7D90',
  brand: '#1D2266',
  onBrand: '#F5F2EA',
  onBrandMuted: '#C5CAFF',
  action: '#FFC61A',
  onAction: '#15162E',
  actionEdge: '#15162E',
  link: '#2F38A8',
  good: '#0A6B41',
  bad: '#B3261A',
  wait: '#7A5200',
  linkSoft: '#E8E9F6',
  goodSoft: '#E2EEE8',
  badSoft: '#F8E6E4',
  waitSoft: '#F3EBD8',
  mutedSoft: '#ECEBEA',
  scrim: '#0D0E1F99',
};

export const dark: typeof light = {
  ...light,
  canvas: '#0D0E1F',
  surface: '#181A33',
  sunken: '#232645',
  ink: '#F5F2EA',
  muted: '#A9ACC6',
  line: '#2E3154',
  edge: '#7C80A6',
  brand: '#252B7D',
  actionEdge: '#FFC61A',
  link: '#AAB2FF',
  good: '#5FD69B',
  bad: '#FF9585',
  wait: '#FFD466',
  linkSoft: '#272B58',
  goodSoft: '#1C3539',
  badSoft: '#3B2839',
  waitSoft: '#373236',
  mutedSoft: '#282B49',
  scrim: '#000000B3',
};

export type Colour = keyof typeof light;

/** A meaning. Each has a colour of that name for text, and a `…Soft` one to go behind it. */
export type Tone = 'link' | 'good' | 'bad' | 'wait' | 'muted';

export type Space = 0 | 4 | 8 | 12 | 16 | 24;

export const radius = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const size = { touch: 44, button: 52, column: 480 } as const;

const family = (name: string, ...fallbacks: string[]) =>
  Platform.OS === 'web' ? [name, ...fallbacks, 'system-ui'].join() : name;

export const font = {
  // This face lacks some Yoruba, Igbo and Hausa letters, so people's names are never set in it.
  display: family('BricolageGrotesque-Bold', 'Inter-SemiBold'),
  regular: family('Inter-Regular'),
  strong: family('Inter-SemiBold'),
};

export const type = {
  display: { fontFamily: font.display, fontSize: 40, lineHeight: 44 },
  title: { fontFamily: font.display, fontSize: 28, lineHeight: 32 },
  heading: { fontFamily: font.display, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: font.display, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
};
