import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { contentColumn, space } from '../../styles/tokens';

interface ScreenProps extends PropsWithChildren {
  titleBar: ReactNode;
  /** Stay in view when the content is scrolled. */
  banners?: ReactNode;
  /** The actions, which stay within thumb reach and above the keyboard. The primary one is last. */
  footer?: ReactNode;
}

/** Fills the navigator's area. The top inset belongs to `AppFrame`. */
export function ScreenArea({ children }: PropsWithChildren): ReactNode {
  const styles = useThemedStyles(buildStyles);
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.area}>
      {children}
    </SafeAreaView>
  );
}

export function Screen({ titleBar, banners, footer, children }: ScreenProps): ReactNode {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenArea>
      <View style={contentColumn}>{titleBar}</View>
      <ScrollView style={styles.bannerArea} contentContainerStyle={styles.banners}>
        {banners}
      </ScrollView>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space[8]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
          <View
            style={[styles.actions, isLandscape && styles.landscapeActions]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenArea>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    area: { flex: 1, backgroundColor: palette.background },
    bannerArea: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
    banners: {
      ...contentColumn,
      gap: space[2],
      paddingHorizontal: space[4],
      paddingBottom: space[1],
    },
    content: {
      ...contentColumn,
      flexGrow: 1,
      gap: space[5],
      padding: space[4],
      paddingTop: space[2],
    },
    footer: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
      backgroundColor: palette.background,
    },
    actions: {
      ...contentColumn,
      gap: space[2],
      paddingHorizontal: space[4],
      paddingVertical: space[3],
    },
    landscapeActions: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space[2] },
  });
