import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { radius } from '../../styles/tokens';

interface CardProps extends PropsWithChildren {
  /** Exposes the rows to screen readers as a list with this name. */
  listLabel?: string;
}

/** A bordered group of rows, with a hairline between them. */
export function Card({ listLabel, children }: CardProps): ReactNode {
  const styles = useThemedStyles(buildStyles);
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View role={listLabel ? 'list' : undefined} aria-label={listLabel} style={styles.card}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          role={listLabel ? 'listitem' : undefined}
          style={index > 0 && styles.divider}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { borderWidth: 1, borderColor: palette.border, borderRadius: radius.card },
    divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.border },
  });
