import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppSelector } from '../../hooks/useStore';
import { useVideoSuspension } from '../../hooks/useVideoSuspension';
import { selectIsDisplayReachable } from '../../store/sessionSelectors';
import { contentColumn, space } from '../../styles/tokens';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { TitleBar } from '../ui/TitleBar';

import { PermissionSection } from './PermissionSection';
import { RequestSection } from './RequestSection';
import { SlotSection } from './SlotSection';
import { useModeratorAction } from './useModeratorAction';

const SNAP_POINTS = ['94%'];

interface ModeratorSheetProps {
  /** Called once the sheet has left the screen. */
  onClose(): void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

export function ModeratorSheet({ onClose }: ModeratorSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const isSuspended = useVideoSuspension('moderatorPanel', onClose);
  const isDisplayReachable = useAppSelector(selectIsDisplayReachable);
  const { error, sendAction, clearError } = useModeratorAction();
  const [hasOpened, setHasOpened] = useState(false);
  // The sheet ignores a close that arrives before it has moved onto the screen.
  const closeSheet = (): void => (hasOpened ? sheet.current?.forceClose() : onClose());
  useBackButton(closeSheet);
  if (!isSuspended) {
    return null;
  }

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <BottomSheet
      ref={sheet}
      // An accessible sheet would hide its controls from screen readers.
      accessible={false}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={() => setHasOpened(true)}
      onClose={onClose}
    >
      <View style={sideInsets}>
        <View style={contentColumn}>
          <TitleBar title={t('moderator.title')}>
            <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
          </TitleBar>
          {!isDisplayReachable && (
            <View style={styles.banner}>
              <Banner
                tone="warning"
                icon="cloud-offline"
                title={t('connection.reconnecting.title')}
                message={t('connection.reconnecting.message')}
              />
            </View>
          )}
          {error && (
            <View style={styles.banner}>
              <Banner
                tone="danger"
                message={t(`moderator.errors.${error}`)}
                onDismiss={clearError}
              />
            </View>
          )}
        </View>
      </View>
      <BottomSheetScrollView contentContainerStyle={sideInsets}>
        <View style={[styles.content, { marginBottom: insets.bottom }]}>
          <RequestSection onAction={sendAction} />
          <SlotSection onAction={sendAction} />
          <PermissionSection onAction={sendAction} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    background: {
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.background,
    },
    handle: { backgroundColor: palette.controlBorder },
    banner: { paddingHorizontal: space[4], paddingBottom: space[2] },
    content: { ...contentColumn, gap: space[5], padding: space[4], paddingTop: space[1] },
  });
