import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../hooks/useStore';
import { type BroadcastStatus, selectBroadcastStatus } from '../../store/broadcastSelectors';
import { selectIsDisplayReachable, selectOwnParticipant } from '../../store/sessionSelectors';
import { space } from '../../styles/tokens';
import { Badge, type BadgeTone } from '../ui/Badge';
import { Text } from '../ui/Text';

import { formatElapsedTime } from './formatElapsedTime';

const STATUS_TONES: Record<BroadcastStatus, BadgeTone> = {
  idle: 'accent',
  starting: 'accent',
  live: 'danger',
  paused: 'warning',
  reconnecting: 'warning',
};

/** The broadcast's status, its elapsed time, and what the display sees. */
export function BroadcastClock(): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector(selectBroadcastStatus);
  const phase = useAppSelector(state => state.broadcast.phase);
  const isPauseDelivered = useAppSelector(
    state => selectIsDisplayReachable(state) && selectOwnParticipant(state)?.paused,
  );
  const guidance = status === 'paused' && !isPauseDelivered ? 'pausing' : status;
  const nowMs = useCurrentTime(phase.name === 'live' ? 1000 : null);
  const statusLabel = t(`broadcast.status.${status}`);
  useAnnouncement(statusLabel);
  return (
    <View style={styles.clock}>
      <Badge label={statusLabel} tone={STATUS_TONES[status]} />
      <Text variant="timer" role="timer" allowFontScaling={false}>
        {formatElapsedTime(phase.name === 'live' ? nowMs - phase.startedAt : 0)}
      </Text>
      <Text color="textMuted" isCentered>
        {t(`broadcast.guidance.${guidance}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space[1] },
});
