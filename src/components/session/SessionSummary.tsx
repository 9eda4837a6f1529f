import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCode } from '../../../common/protocol/fields';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectChannelName, selectOwnParticipant } from '../../store/sessionSelectors';
import { space } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ValueRow } from '../ui/Row';
import { Text } from '../ui/Text';

export function SessionSummary(): ReactNode {
  const { t } = useTranslation();
  const channelName = useAppSelector(selectChannelName);
  const status = useAppSelector(state => state.session.status);
  const displayCode = useAppSelector(state => state.session.membership?.displayCode ?? '');
  const role = useAppSelector(state => selectOwnParticipant(state)?.role);
  const statusLabel = t(`session.status.${status}`);
  const roleLabel = role && t(`roles.${role}`);
  useAnnouncement(statusLabel);
  useAnnouncement(roleLabel && `${t('session.role')}: ${roleLabel}`);

  return (
    <>
      <View style={styles.summary}>
        <Text variant="title" role="heading">
          {channelName}
        </Text>
        <View style={styles.status}>
          <Icon
            name="ellipse"
            color={status === 'joined' ? 'success' : 'warning'}
            size={10}
            isFilled
          />
          <Text color="textMuted">{statusLabel}</Text>
        </View>
      </View>
      <Card>
        {roleLabel && <ValueRow label={t('session.role')} value={roleLabel} />}
        <ValueRow label={t('connect.code')} value={formatCode(displayCode)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space[1] },
  status: { flexDirection: 'row', alignItems: 'center', gap: space[2] },
});
