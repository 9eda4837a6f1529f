import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { contentColumn, space } from '../../styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusViewProps {
  /** Without an icon, the view shows a spinner. */
  icon?: IconName;
  title: string;
  message?: string;
}

/** Fills the space of content that is loading or unavailable. */
export function StatusView({ icon, title, message }: StatusViewProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {icon ? (
        <Icon name={icon} color="textMuted" size={44} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      )}
      <Text variant={icon ? 'heading' : 'label'} isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...contentColumn,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[3],
    padding: space[6],
  },
});
