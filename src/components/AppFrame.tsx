import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { darkPalette, type Palette } from '../../common/theme/palettes';
import { usePalette, useThemedStyles } from '../contexts/PaletteContext';
import { useAppSelector } from '../hooks/useStore';
import { selectIsCapturing } from '../store/broadcastSelectors';

import { PrivacyBanner } from './broadcast/PrivacyBanner';

/** Keeps every screen below the status bar and, during a broadcast, below the privacy banner. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useThemedStyles(buildStyles);
  const isDarkTheme = usePalette() === darkPalette;
  const isCapturing = useAppSelector(selectIsCapturing);
  const isLoaded = useAppSelector(state => state.device.id !== '');
  // The banner is a dark red in the light theme, and a light red in the dark theme.
  const isStatusBarDark = isCapturing ? !isDarkTheme : isDarkTheme;
  return (
    <View style={styles.frame}>
      <StatusBar barStyle={isStatusBarDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView edges={['top', 'left', 'right']} style={isCapturing && styles.capturing}>
        {isCapturing && <PrivacyBanner />}
      </SafeAreaView>
      {isLoaded && children}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: palette.background },
    capturing: { backgroundColor: palette.danger },
  });
