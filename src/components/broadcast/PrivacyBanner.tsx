import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsVideoEnabled } from '../../store/broadcastSelectors';
import { stopBroadcast } from '../../store/broadcastThunks';
import type { RootState } from '../../store/types';
import { MAX_CONTROL_FONT_SCALE, space } from '../../styles/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = { live: 'radio', paused: 'pause-circle', suspended: 'eye-off' } as const;

function selectVisibility(state: RootState): keyof typeof ICONS {
  if (state.broadcast.isPausedByUser) {
    return 'paused';
  }
  return selectIsVideoEnabled(state) ? 'live' : 'suspended';
}

export function PrivacyBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const visibility = useAppSelector(selectVisibility);
  const message = t(`privacyBanner.${visibility}`);
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <Icon name={ICONS[visibility]} color="onDanger" size={18} isFilled />
      <Text
        variant="tag"
        color="onDanger"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Touchable
        aria-label={t('privacyBanner.stop')}
        onPress={() => dispatch(stopBroadcast())}
        style={styles.stop}
      >
        <Icon name="stop-circle" color="onDanger" size={26} isFilled />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingStart: space[4],
    paddingEnd: space[2],
  },
  message: { flex: 1 },
  stop: { alignItems: 'center' },
});
