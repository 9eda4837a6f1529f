import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Participant } from '../../../common/protocol/session';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsCapturing } from '../../store/broadcastSelectors';
import { selectOwnParticipant } from '../../store/sessionSelectors';
import { NameDialog } from '../settings/NameDialog';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

/** Lists everyone in the session. The user's own row comes first and edits their name. */
export function ParticipantList(): ReactNode {
  const { t } = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);
  const participants = useAppSelector(state => state.session.participants);
  const ownParticipant = useAppSelector(selectOwnParticipant);
  const isCapturing = useAppSelector(selectIsCapturing);
  if (!ownParticipant) {
    return null;
  }

  const title = t('session.participants', { total: participants.length });
  return (
    <Section title={title}>
      <Card listLabel={title}>
        <Touchable
          aria-label={`${t('session.editName')}: ${ownParticipant.displayName}`}
          onPress={() => setIsEditingName(true)}
        >
          <ParticipantRow participant={{ ...ownParticipant, sharing: isCapturing }} isOwn />
        </Touchable>
        {participants
          .filter(participant => participant !== ownParticipant)
          .map(participant => (
            <ParticipantRow key={participant.deviceId} participant={participant} />
          ))}
      </Card>
      {isEditingName && <NameDialog onClose={() => setIsEditingName(false)} />}
    </Section>
  );
}

interface ParticipantRowProps {
  participant: Participant;
  isOwn?: boolean;
}

function ParticipantRow({ participant, isOwn = false }: ParticipantRowProps): ReactNode {
  const { t } = useTranslation();
  const { displayName, role, sharing, paused, connected } = participant;
  const details = [
    isOwn && t('session.you'),
    role === 'viewer' && t('roles.viewer'),
    sharing && t(paused ? 'session.sharingPaused' : 'session.sharing'),
    !connected && t('session.offline'),
  ];
  return (
    <Row
      icon={sharing ? 'radio' : 'person'}
      iconColor={sharing ? 'accent' : 'textMuted'}
      title={displayName}
      subtitle={details.filter(Boolean).join(' · ')}
    >
      {role === 'moderator' && <Badge label={t('roles.moderator')} tone="accent" />}
      {isOwn && <Icon name="create" color="textMuted" />}
    </Row>
  );
}
