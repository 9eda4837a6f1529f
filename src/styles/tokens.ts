import type { TextStyle, ViewStyle } from 'react-native';

export const space = { 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32 } as const;

export const radius = { field: 12, card: 16, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Limits the text scale inside bars and controls, which would otherwise fill a small screen. */
export const MAX_CONTROL_FONT_SCALE = 1.6;

/** Centers content and limits its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: 600,
  marginHorizontal: 'auto',
} satisfies ViewStyle;

// Each weight is its own family. Android falls back to the system font if `fontWeight` is also set.
const REGULAR = 'Inter-Regular';
const SEMI_BOLD = 'Inter-SemiBold';
const EXTRA_BOLD = 'Inter-ExtraBold';

export const textVariants = {
  timer: { fontFamily: EXTRA_BOLD, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  title: { fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  code: { fontFamily: SEMI_BOLD, fontSize: 22, letterSpacing: 1, fontVariant: ['tabular-nums'] },
  input: { fontFamily: REGULAR, fontSize: 17 },
  label: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  tag: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
