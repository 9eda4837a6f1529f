import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCode } from '../../../common/protocol/fields';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { type RecentDisplay, removeRecentDisplay } from '../../store/recentDisplaysSlice';
import { space } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { EmptyRow, Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

const MINUTE_MS = 60_000;

interface RecentDisplayListProps {
  onSelect(display: RecentDisplay): void;
}

export function RecentDisplayList({ onSelect }: RecentDisplayListProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const displays = useAppSelector(state => state.recentDisplays.displays);
  const keepRecent = useAppSelector(state => state.settings.keepRecent);
  const nowMs = useCurrentTime(MINUTE_MS);
  if (!keepRecent) {
    return null;
  }

  function formatLastUsed({ lastUsedAt }: RecentDisplay): string {
    return nowMs - Date.parse(lastUsedAt) < MINUTE_MS
      ? t('recent.justNow')
      : t('recent.lastUsed', { duration: formatDistanceStrict(lastUsedAt, nowMs) });
  }

  return (
    <Section title={t('recent.title')}>
      <Card listLabel={displays.length > 0 ? t('recent.title') : undefined}>
        {displays.length === 0 && <EmptyRow message={t('recent.empty')} />}
        {displays.map(display => (
          <View key={display.id} style={styles.entry}>
            <Touchable
              aria-label={t('recent.use', { name: display.displayName })}
              accessibilityHint={formatLastUsed(display)}
              onPress={() => onSelect(display)}
              style={styles.display}
            >
              <Row
                icon="tv"
                title={display.displayName}
                subtitle={`${formatCode(display.displayCode)} · ${formatLastUsed(display)}`}
              />
            </Touchable>
            <IconButton
              icon="close"
              label={t('recent.remove', { name: display.displayName })}
              onPress={() => dispatch(removeRecentDisplay(display.id))}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', paddingEnd: space[1] },
  display: { flex: 1 },
});
