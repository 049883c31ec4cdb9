export const colors = {
  primary: '#4560D6',
  accent: '#8CA9FF',
  primarySoft: '#EEF3FF',
  selectedBackground: '#FFF8DE',
  highlight: '#FFF2C6',
  text: '#1A1D2E',
  textMuted: '#5C6275',
  surface: '#FFFFFF',
  background: '#F5F7FC',
  border: '#E3E7F0',
  controlBorder: '#C9CFDF',
  inputBorder: '#8A91A8',
  success: '#1B7049',
  successSoft: '#E1F4EA',
  warning: '#854F0B',
  error: '#B23A3A',
  errorSoft: '#FDEAEA',
  pink: '#A23B86',
  pinkSoft: '#FFEDF8',
  purple: '#64499E',
  purpleSoft: '#F0EBFB',
  backdropCircle: '#E1E9FF',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(26, 29, 46, 0.45)',
  shadow: 'rgba(26, 29, 46, 0.1)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and fill pairs with a contrast of at least 4.5:1, for badges, notices and icon tiles. */
export const tones = {
  primary: { foreground: 'primary', fill: 'primarySoft' },
  success: { foreground: 'success', fill: 'successSoft' },
  warning: { foreground: 'warning', fill: 'highlight' },
  error: { foreground: 'error', fill: 'errorSoft' },
  pink: { foreground: 'pink', fill: 'pinkSoft' },
  purple: { foreground: 'purple', fill: 'purpleSoft' },
  neutral: { foreground: 'textMuted', fill: 'background' },
  plain: { foreground: 'primary', fill: 'surface' },
} as const satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
