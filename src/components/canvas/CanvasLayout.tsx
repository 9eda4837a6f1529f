import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { contentColumn, space } from '../../styles/tokens';
import { NoticeBanner } from '../NoticeBanner';

// Keeps every control within reach of one thumb.
const MAX_CONTROLS_WIDTH = 360;

interface CanvasLayoutProps extends PropsWithChildren {
  /** Float over the canvas, so that it does not move under a drawing finger. */
  banners: ReactNode;
  /** Below the canvas in portrait, and beside it in landscape. */
  controls: ReactNode;
}

export function CanvasLayout({ banners, controls, children }: CanvasLayoutProps): ReactNode {
  const styles = useThemedStyles(buildStyles);
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.layout, isLandscape && styles.landscape]}>
      <View style={styles.canvas}>
        {children}
        <View style={styles.overlay}>
          <View style={styles.banners}>
            <NoticeBanner />
            {banners}
          </View>
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.bar, isLandscape ? styles.sideBar : styles.bottomBar]}
        contentContainerStyle={styles.barContent}
      >
        <View style={!isLandscape && styles.bottomControls}>{controls}</View>
      </ScrollView>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    layout: { flex: 1 },
    landscape: { flexDirection: 'row' },
    canvas: { flex: 1, backgroundColor: palette.surface },
    overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
    banners: { ...contentColumn, gap: space[2], padding: space[2], pointerEvents: 'box-none' },
    bar: { flexGrow: 0, borderColor: palette.border },
    bottomBar: { borderTopWidth: StyleSheet.hairlineWidth },
    sideBar: { borderStartWidth: StyleSheet.hairlineWidth },
    barContent: { flexGrow: 1, justifyContent: 'center', padding: space[1] },
    bottomControls: { ...contentColumn, maxWidth: MAX_CONTROLS_WIDTH },
  });
