import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import logo from '../../assets/logo.png';
import { MAX_CONTROL_FONT_SCALE, space } from '../../styles/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TitleBarProps extends PropsWithChildren {
  title: string;
  hasLogo?: boolean;
  onBack?(): void;
}

/** `children` are the actions at the end of the bar. */
export function TitleBar({ title, hasLogo = false, onBack, children }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {hasLogo && <Image aria-hidden source={logo} style={styles.logo} />}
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
  logo: { width: 32, height: 32, marginStart: space[2] },
  title: { flex: 1, paddingHorizontal: space[2] },
});
