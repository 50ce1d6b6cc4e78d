export type Tone = 'primary' | 'accent' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  /** Text on the page, on a card or on `soft`; also the fill of a button. */
  color: string;
  /** Text and icons over `color`. */
  onColor: string;
  /** The ground of a badge or a notice. */
  soft: string;
  /** Stripes, round icons and charts. Not for text. */
  mark: string;
  /** A deep fill that carries white text in both themes. */
  deep: string;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 4, card: 8, sheet: 14, round: 999 } as const;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 600;

export type Space = keyof typeof spacing;

export interface Theme {
  dark: boolean;
  colors: Record<
    | 'page'
    | 'card'
    | 'band'
    | 'border'
    | 'outline'
    | 'text'
    | 'secondaryText'
    | 'primary'
    | 'highlight'
    | 'pressed'
    | 'scrim'
    | 'white',
    string
  >;
  tones: Record<Tone, ToneColors>;
  spacing: typeof spacing;
  radius: typeof radius;
}

const WHITE = '#FFFFFF';
const NIGHT = '#0E1A24';

const onLight = (color: string, soft: string, mark = color): ToneColors => ({
  color,
  onColor: WHITE,
  soft,
  mark,
  deep: color,
});
const onDark = (color: string, soft: string, deep: string, mark = color): ToneColors => ({
  color,
  onColor: NIGHT,
  soft,
  mark,
  deep,
});

export const lightTheme: Theme = {
  dark: false,
  colors: {
    page: '#F2F2F2',
    card: WHITE,
    band: '#E3E4E6',
    border: '#D8D8D8',
    outline: '#66849B',
    text: '#13293D',
    secondaryText: '#2A628F',
    primary: '#18435A',
    highlight: '#3E92CC',
    pressed: 'rgba(24, 67, 90, 0.12)',
    scrim: 'rgba(9, 20, 30, 0.5)',
    white: WHITE,
  },
  tones: {
    primary: onLight('#18435A', '#DDE8F0'),
    accent: onLight('#B81450', '#FCE4EC', '#E91E63'),
    info: onLight('#06567D', '#DCEDF7'),
    success: onLight('#47690E', '#E6F0D6'),
    warning: onLight('#7D5A14', '#FAEED3', '#AB7E29'),
    danger: onLight('#AB033C', '#FAE1E8'),
    neutral: onLight('#4D5C69', '#E4E7EA'),
  },
  spacing,
  radius,
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    page: NIGHT,
    card: '#172734',
    band: '#213444',
    border: '#33475A',
    outline: '#759BBA',
    text: '#E8EEF3',
    secondaryText: '#A9C4DA',
    primary: '#9CC7E4',
    highlight: '#3E92CC',
    pressed: 'rgba(156, 199, 228, 0.16)',
    scrim: 'rgba(0, 0, 0, 0.65)',
    white: WHITE,
  },
  tones: {
    primary: onDark('#9CC7E4', '#203B4F', '#24566F'),
    accent: onDark('#FF8FB5', '#43202F', '#A5144A', '#E91E63'),
    info: onDark('#7CC4EA', '#15384C', '#0A5C85'),
    success: onDark('#A5CF62', '#27381A', '#456612'),
    warning: onDark('#E6BC68', '#3D3218', '#7D5A14'),
    danger: onDark('#FF8FAB', '#451C2A', '#9C0F3E'),
    neutral: onDark('#B4C0CB', '#2A3946', '#465563'),
  },
  spacing,
  radius,
};
