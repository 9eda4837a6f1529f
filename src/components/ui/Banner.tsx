import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../styles/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DEFAULT_ICONS = {
  accent: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface BannerProps extends PropsWithChildren {
  tone: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  /** Replaces the spoken text, for a `message` that changes too often to be read out. */
  announcement?: string;
  onDismiss?(): void;
}

export function Banner({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  announcement = title ? `${title}. ${message}` : message,
  onDismiss,
  children,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  useAnnouncement(announcement);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: palette[`${tone}Surface`] }]}>
      <Icon name={icon} color={tone} size={20} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant={title ? 'caption' : 'body'}>{message}</Text>
        {children !== undefined && <View style={styles.action}>{children}</View>}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space[3], padding: space[3], borderRadius: radius.field },
  content: { flex: 1 },
  action: { alignItems: 'flex-start', marginTop: space[2] },
  dismiss: { margin: -space[3], marginStart: -space[2] },
});
