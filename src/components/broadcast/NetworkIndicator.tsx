import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { classifyNetworkQuality } from '../../services/media/mediaCondition';
import { selectVisibleMeasurement } from '../../store/broadcastSelectors';
import type { BroadcastMeasurement } from '../../store/broadcastSlice';
import { Icon } from '../ui/Icon';
import { Row, ValueRow } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

const QUALITY_COLORS = { good: 'success', fair: 'warning', poor: 'danger' } as const;

/** The network quality and route. A tap shows the details. */
export function NetworkIndicator(): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const measurement = useAppSelector(selectVisibleMeasurement);
  if (!measurement) {
    return <Row icon="cellular" title={t('network.title')} subtitle={t('network.measuring')} />;
  }

  const networkQuality = classifyNetworkQuality(measurement.sample);
  const summary = t('network.summary', {
    quality: t(`network.quality.${networkQuality}`),
    route: t(`network.route.${measurement.sample.route}`),
  });
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row
          icon="cellular"
          iconColor={QUALITY_COLORS[networkQuality]}
          title={t('network.title')}
          subtitle={summary}
        >
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={18} />
        </Row>
      </Touchable>
      {isExpanded && <NetworkDetails {...measurement} />}
    </>
  );
}

function NetworkDetails({ sample, quality }: BroadcastMeasurement): ReactNode {
  const { t } = useTranslation();
  const framesPerSecond = Math.round((sample.encodedFrameCount * 1000) / sample.intervalMs);
  return (
    <>
      <ValueRow label={t('network.preset')} value={t(`settings.qualities.${quality}`)} />
      <ValueRow
        label={t('network.resolution')}
        value={t('network.units.pixels', { width: sample.frameWidth, height: sample.frameHeight })}
      />
      <ValueRow
        label={t('network.frameRate')}
        value={t('network.units.framesPerSecond', { value: framesPerSecond })}
      />
      <ValueRow
        label={t('network.bitrate')}
        value={t('network.units.kilobitsPerSecond', {
          value: Math.round(sample.bitsPerSecond / 1000),
        })}
      />
      <ValueRow
        label={t('network.roundTrip')}
        value={t('network.units.milliseconds', { value: Math.round(sample.roundTripMs) })}
      />
      <ValueRow
        label={t('network.loss')}
        value={t('network.units.percent', { value: (sample.lossRatio * 100).toFixed(1) })}
      />
      <ValueRow label={t('network.codec')} value={sample.codec} />
    </>
  );
}
