import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectParticipant } from '../../store/sessionSelectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

import type { ModeratorSectionProps } from './useModeratorAction';

export function PermissionSection({ onAction }: ModeratorSectionProps): ReactNode {
  const { t } = useTranslation();
  const sessionState = useAppSelector(state => state.session.sessionState);
  const controller = useAppSelector(state =>
    selectParticipant(state, sessionState?.controllerId ?? null),
  );
  return (
    <Section title={t('moderator.permissions')}>
      <Card>
        <SwitchRow
          title={t('moderator.requireApproval')}
          subtitle={t('moderator.requireApprovalHint')}
          isChecked={sessionState?.approvalRequired ?? false}
          onChange={approvalRequired =>
            onAction({ type: 'decision', payload: { action: 'set-approval', approvalRequired } })
          }
        />
        {controller && (
          <Row title={controller.displayName} subtitle={t('moderator.controller')}>
            <Button
              variant="secondaryDanger"
              isCompact
              label={t('moderator.revokeControl')}
              onPress={() => onAction({ type: 'decision', payload: { action: 'revoke-control' } })}
            />
          </Row>
        )}
      </Card>
    </Section>
  );
}
