import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, space } from '../../styles/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TitleBarProps extends PropsWithChildren {
  title: string;
  onBack?(): void;
}

/** `children` are the actions at the end of the bar. */
export function TitleBar({ title, onBack, children }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Text
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: space[2] },
  title: { flex: 1, paddingHorizontal: space[2] },
});
