import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsModerator, selectPendingRequests } from '../../store/sessionSelectors';
import { radius, space } from '../../styles/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

import { useOpenModeratorPanel } from './ModeratorPanelHost';

interface ModeratorButtonProps {
  caption?: string;
}

/** Opens the moderator panel and counts the pending requests. Only moderators see it. */
export function ModeratorButton({ caption }: ModeratorButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const openPanel = useOpenModeratorPanel();
  const isFocused = useIsFocused();
  const isModerator = useAppSelector(selectIsModerator);
  const count = useAppSelector(selectPendingRequests).length;
  const label = t('moderator.open', { count });
  useAnnouncement(isModerator && isFocused && count > 0 ? label : undefined);
  if (!isModerator) {
    return null;
  }
  return (
    <View>
      <IconButton icon="shield-checkmark" label={label} caption={caption} onPress={openPanel} />
      {count > 0 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="tag" color="onAccent" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    counter: {
      position: 'absolute',
      top: 2,
      left: '54%',
      minWidth: 18,
      alignItems: 'center',
      paddingHorizontal: space[1],
      borderRadius: radius.full,
      backgroundColor: palette.accent,
      pointerEvents: 'none',
    },
  });
