import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Palette } from '../../../common/theme/palettes';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { radius, space } from '../../styles/tokens';

import { Button, ButtonRow } from './Button';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  confirmLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.viewport}>
          <View style={styles.dialog}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
            <ButtonRow>
              <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isBusy={isBusy}
                onPress={onConfirm}
              />
            </ButtonRow>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: palette.backdrop },
    viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space[4] },
    dialog: {
      width: '100%',
      maxWidth: 420,
      gap: space[4],
      padding: space[5],
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radius.card,
      backgroundColor: palette.background,
    },
  });
