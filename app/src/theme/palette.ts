const shared = {
  action: '#2563EB',
  live: '#E60012',
  onFill: '#FFFFFF',
  heroTop: '#001E43',
  heroBottom: '#1E3A8A',
  heroMuted: '#CBD5E1',
  heroPill: 'rgba(255, 255, 255, 0.2)',
  gold: '#D4AF37',
  scrim: 'rgba(2, 6, 23, 0.55)',
  highlighter: 'rgba(250, 204, 21, 0.4)',
};

export const lightPalette = {
  ...shared,
  page: '#F8FAFC',
  surface: '#FFFFFF',
  paper: '#FFFFFF',
  border: '#E2E8F0',
  inactive: '#CBD5E1',
  text: '#1E293B',
  muted: '#64748B',
  link: '#2563EB',
  readLine: '#E60012',
  lineTint: 'rgba(37, 99, 235, 0.1)',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  info: '#1E3A8A',
  infoTint: '#EEF2FF',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#C81E1E',
  dangerTint: '#FEF2F2',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

/** A text colour that has a matching background, named `${tone}Tint`. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const darkPalette: Palette = {
  ...shared,
  page: '#0B1220',
  surface: '#162033',
  paper: '#000000',
  border: '#2B3A52',
  inactive: '#475569',
  text: '#F1F5F9',
  muted: '#A3B1C6',
  link: '#8AB4FF',
  readLine: '#FF4D5A',
  lineTint: 'rgba(138, 180, 255, 0.18)',
  neutral: '#CBD5E1',
  neutralTint: '#243247',
  info: '#C7D7FE',
  infoTint: '#1E2D5C',
  success: '#86EFAC',
  successTint: '#123524',
  warning: '#FCD34D',
  warningTint: '#3F2D0C',
  danger: '#FCA5A5',
  dangerTint: '#451A1F',
};
