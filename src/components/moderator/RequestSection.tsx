import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShareRequest } from '../../../common/protocol/session';
import { useAppSelector } from '../../hooks/useStore';
import { selectParticipant } from '../../store/sessionSelectors';
import { space } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyRow, Row } from '../ui/Row';
import { Section } from '../ui/Section';

import type { ModeratorSectionProps } from './useModeratorAction';

export function RequestSection({ onAction }: ModeratorSectionProps): ReactNode {
  const { t } = useTranslation();
  const requests = useAppSelector(state => state.session.sessionState?.requests) ?? [];
  return (
    <Section title={t('moderator.requests')}>
      <Card>
        {requests.length === 0 && <EmptyRow message={t('moderator.noRequests')} />}
        {requests.map(request => (
          <RequestRow key={request.id} request={request} onAction={onAction} />
        ))}
      </Card>
    </Section>
  );
}

function RequestRow({
  request,
  onAction,
}: ModeratorSectionProps & { request: ShareRequest }): ReactNode {
  const { t } = useTranslation();
  const name = useAppSelector(
    state => selectParticipant(state, request.deviceId)?.displayName ?? '',
  );
  const isPending = request.status === 'pending';

  function decideRequest(action: 'approve' | 'deny'): void {
    onAction({ type: 'decision', payload: { action, requestId: request.id } });
  }

  return (
    <Row title={name} subtitle={isPending ? undefined : t('moderator.queued')}>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          isCompact
          label={t('moderator.deny')}
          accessibilityLabel={t('moderator.denyName', { name })}
          onPress={() => decideRequest('deny')}
        />
        {isPending && (
          <Button
            isCompact
            label={t('moderator.approve')}
            accessibilityLabel={t('moderator.approveName', { name })}
            onPress={() => decideRequest('approve')}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space[2] },
});
