export interface Palette {
  background: string;
  /** Fields, cards and pressed rows. */
  surface: string;
  /** Hairlines between and around content. */
  border: string;
  /** Outlines of controls, at a contrast of 3:1 or more. */
  controlBorder: string;
  text: string;
  textMuted: string;
  accent: string;
  accentSurface: string;
  onAccent: string;
  /** A live broadcast, a destructive action or an error. */
  danger: string;
  dangerSurface: string;
  onDanger: string;
  warning: string;
  warningSurface: string;
  success: string;
  backdrop: string;
}

export const lightPalette: Palette = {
  background: '#ffffff',
  surface: '#f4f6f8',
  border: '#d9dee4',
  controlBorder: '#7f8a96',
  text: '#0c1117',
  textMuted: '#55616e',
  accent: '#0b5fdb',
  accentSurface: '#e8f1fe',
  onAccent: '#ffffff',
  danger: '#c81e2b',
  dangerSurface: '#fdeeef',
  onDanger: '#ffffff',
  warning: '#8a5300',
  warningSurface: '#fff4dc',
  success: '#0f7a3d',
  backdrop: '#00000080',
};

export const darkPalette: Palette = {
  background: '#000000',
  surface: '#14171b',
  border: '#2c3239',
  controlBorder: '#6b7682',
  text: '#f4f6f8',
  textMuted: '#9ba7b4',
  accent: '#5aa5ff',
  accentSurface: '#0c2140',
  onAccent: '#00142e',
  danger: '#ff6b72',
  dangerSurface: '#341013',
  onDanger: '#230003',
  warning: '#f5bb4c',
  warningSurface: '#2c2006',
  success: '#4cd286',
  backdrop: '#000000b3',
};
