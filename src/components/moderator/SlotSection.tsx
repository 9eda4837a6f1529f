import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { slotCountSchema } from '../../../common/protocol/fields';
import { MAX_SLOT_COUNT } from '../../../common/protocol/limits';
import type { Participant } from '../../../common/protocol/session';
import { useAppSelector } from '../../hooks/useStore';
import { selectSlotHolders } from '../../store/sessionSelectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyRow, Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

import { SlotGrid } from './SlotGrid';
import type { ModeratorSectionProps } from './useModeratorAction';

export function SlotSection({ onAction }: ModeratorSectionProps): ReactNode {
  const { t } = useTranslation();
  const holders = useAppSelector(selectSlotHolders);
  const currentSlotCount = useAppSelector(
    state => state.session.sessionState?.slotCount ?? MAX_SLOT_COUNT,
  );

  function describeShare({ slot, sharing, paused, connected }: Participant): string {
    const details = [
      t('broadcast.slotNumber', { slot }),
      !sharing && t('broadcast.status.starting'),
      paused && t('broadcast.status.paused'),
      !connected && t('session.offline'),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <>
      <Section title={t('moderator.slots')} footnote={t('moderator.slotHint')}>
        <SegmentedControl
          label={t('moderator.slots')}
          options={slotCountSchema.options}
          value={currentSlotCount}
          getOptionLabel={count => t('moderator.slotCount', { count })}
          onChange={slotCount =>
            onAction({ type: 'slot', payload: { action: 'set-slot-count', slotCount } })
          }
        />
        <SlotGrid
          slotCount={currentSlotCount}
          holders={holders}
          onAssign={(deviceId, slot) =>
            onAction({ type: 'slot', payload: { action: 'assign', deviceId, slot } })
          }
        />
      </Section>
      <Section title={t('moderator.senders')}>
        <Card>
          {holders.length === 0 && <EmptyRow message={t('moderator.noSenders')} />}
          {holders.map(holder => (
            <Row key={holder.deviceId} title={holder.displayName} subtitle={describeShare(holder)}>
              <Button
                variant="secondaryDanger"
                isCompact
                label={t('moderator.stopShare')}
                accessibilityLabel={t('moderator.stopShareName', { name: holder.displayName })}
                onPress={() => onAction({ type: 'end', payload: { deviceId: holder.deviceId } })}
              />
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}
