import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { space } from '../../styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: keyof Palette;
}

/** One row of a `Card`. `children` go at its end. */
export function Row({
  title,
  subtitle,
  icon,
  iconColor = 'textMuted',
  children,
}: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.accessories}>{children}</View>
    </View>
  );
}

/** A row that opens another screen or a dialog. */
export function LinkRow({ onPress, ...props }: RowProps & { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row {...props}>
        <Icon name="chevron-forward" color="textMuted" size={18} />
      </Row>
    </Touchable>
  );
}

/** A label and its read-only value. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={[styles.row, styles.valueRow]}>
      <Text color="textMuted">{label}</Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function EmptyRow({ message }: { message: string }): ReactNode {
  return (
    <Text color="textMuted" style={styles.empty}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    gap: space[3],
    minHeight: 56,
    paddingHorizontal: space[4],
    paddingVertical: space[2],
  },
  // Below this width the row's actions wrap onto a second line.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  accessories: { flexDirection: 'row', alignItems: 'center', gap: space[2] },
  valueRow: { minHeight: 44 },
  value: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  empty: { padding: space[4] },
});
