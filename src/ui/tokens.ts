export const colors = {
  background: '#080B16',
  surface: '#141A2E',
  surfaceControl: '#1B2239',
  surfaceRaised: '#212944',
  surfaceSelected: '#2F3659',
  faultBackground: '#1E0F16',
  faultSurface: '#2E161C',
  faultBorder: 'rgba(255, 143, 128, 0.4)',
  divider: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(4, 6, 14, 0.78)',
  text: '#F6EFE3',
  textSecondary: '#B3BAD3',
  textMuted: '#8E97B8',
  accent: '#FFBF6B',
  onAccent: '#2A1804',
  statusLive: '#7FE3B8',
  statusFault: '#FF8F80',
  onFault: '#2B0C0A',
  soundBar: '#AEB9E4',
  outline: '#69739A',
  timeline: '#3D4785',
  qrCard: '#EFE5D3',
  qrModule: '#0B0F1E',
  qrAccent: '#8A4B08',
  cameraBackground: '#020308',
  cameraText: '#98866D',
  cameraTextMuted: '#7E8399',
} as const;
export type ColorName = keyof typeof colors;

/** Vertical gradients, from top to bottom. */
export const gradients = {
  screen: ['#141A3A', colors.background],
  sheet: ['#1A2140', '#10152A'],
  primary: ['#FFD08A', '#F9B05A'],
  alarm: ['#FF9F8F', '#FA8274'],
  stars: ['#0B0F30', colors.cameraBackground],
  nightLight: ['#2B1404', '#6E3A0C', '#2B1404'],
  fadeIn: ['rgba(8, 11, 22, 0)', colors.background],
  fadeOut: [colors.background, 'rgba(8, 11, 22, 0)'],
} as const;
export type GradientName = keyof typeof gradients;

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { tile: 22, notice: 24, card: 28, sheet: 32, round: 999 } as const;

export const sizes = {
  icon: 22,
  target: 48,
  button: 58,
  alarmButton: 72,
  screenMargin: 20,
  maxContentWidth: 560,
} as const;

export const durationsMs = { press: 120, transition: 280 } as const;
