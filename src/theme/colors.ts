export const lightColors = {
  header: '#1D1283',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#D2CFEA',
  headerFill: '#3D3394',
  accent: '#492ED1',
  onAccent: '#FFFFFF',
  accentTint: '#EEEBFC',
  accentSoft: '#CFC7FA',
  background: '#F5F6FA',
  surface: '#FFFFFF',
  fill: '#EEF0F5',
  border: '#E7E8EF',
  controlBorder: '#8B91A1',
  text: '#111827',
  textMuted: '#5F6675',
  danger: '#B91C1C',
  dangerTint: '#FEE9E9',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#046C4E',
  successTint: '#DCF7EA',
  info: '#1D4ED8',
  infoTint: '#E3EDFF',
  // Indicators are for dots and bars, never for text.
  dangerIndicator: '#EF4444',
  warningIndicator: '#F59E0B',
  successIndicator: '#10B981',
  toast: '#1F2233',
  onToast: '#FFFFFF',
  toastAction: '#C4BAFF',
  backdrop: '#0B0820',
  shadow: 'rgba(73, 46, 209, 0.35)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  header: '#17143A',
  headerFill: '#373555',
  accent: '#A99BFF',
  onAccent: '#14103A',
  accentTint: '#2A2552',
  accentSoft: '#4C4488',
  background: '#0D0E15',
  surface: '#191A25',
  fill: '#242634',
  border: '#2A2C3B',
  text: '#F3F4F8',
  textMuted: '#A0A6B8',
  danger: '#FCA5A5',
  dangerTint: '#3D1B20',
  warning: '#FCD34D',
  warningTint: '#3A2D10',
  success: '#6EE7B7',
  successTint: '#12332A',
  info: '#93C5FD',
  infoTint: '#172A4D',
  toast: '#34374A',
  backdrop: '#000000',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const logoColors = {
  tile: '#FFFFFF',
  first: '#1D1283',
  second: '#492ED1',
  third: '#F59E0B',
};

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  info: { foreground: 'info', background: 'infoTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
