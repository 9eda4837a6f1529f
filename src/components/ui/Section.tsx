import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/tokens';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="tag" color="textMuted" role="heading">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space[2] },
});
