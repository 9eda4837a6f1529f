import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../package.json';
import { NoticeBanner } from '../components/NoticeBanner';
import { NameDialog } from '../components/settings/NameDialog';
import { ServerDialog } from '../components/settings/ServerDialog';
import { Card } from '../components/ui/Card';
import { LinkRow, Row, ValueRow } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SwitchRow } from '../components/ui/SwitchRow';
import { TitleBar } from '../components/ui/TitleBar';
import { Touchable } from '../components/ui/Touchable';
import { useServerUrl } from '../hooks/useServerUrl';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { QUALITIES, QUALITY_PRESETS } from '../services/qualityPresets';
import { clearRecentDisplays } from '../store/recentDisplaysSlice';
import { THEME_MODES, updateSettings } from '../store/settingsSlice';

export function SettingsScreen({ navigation }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const displayName = useAppSelector(state => state.device.displayName);
  const hasRecentDisplays = useAppSelector(state => state.recentDisplays.displays.length > 0);
  const serverUrl = useServerUrl();
  const [openDialog, setOpenDialog] = useState<'name' | 'server' | null>(null);
  const { shorterSidePixels: pixels, framesPerSecond } = QUALITY_PRESETS[settings.quality];

  return (
    <Screen titleBar={<TitleBar title={t('settings.title')} onBack={navigation.goBack} />}>
      <NoticeBanner />
      <Card>
        <LinkRow
          icon="person"
          title={t('settings.displayName')}
          subtitle={displayName}
          onPress={() => setOpenDialog('name')}
        />
        <LinkRow
          icon="server"
          title={t('settings.serverAddress')}
          subtitle={serverUrl ?? t('settings.serverNotSet')}
          onPress={() => setOpenDialog('server')}
        />
      </Card>

      <Section
        title={t('settings.quality')}
        footnote={t('settings.qualityHint', { pixels, framesPerSecond })}
      >
        <SegmentedControl
          label={t('settings.quality')}
          options={QUALITIES}
          value={settings.quality}
          getOptionLabel={quality => t(`settings.qualities.${quality}`)}
          onChange={quality => dispatch(updateSettings({ quality }))}
        />
      </Section>

      <Section title={t('recent.title')}>
        <Card>
          <SwitchRow
            title={t('settings.keepRecent')}
            subtitle={t('settings.keepRecentHint')}
            isChecked={settings.keepRecent}
            onChange={keepRecent => dispatch(updateSettings({ keepRecent }))}
          />
          <Touchable disabled={!hasRecentDisplays} onPress={() => dispatch(clearRecentDisplays())}>
            <Row icon="trash" iconColor="danger" title={t('settings.clearRecent')} />
          </Touchable>
        </Card>
      </Section>

      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_MODES}
          value={settings.themeMode}
          getOptionLabel={themeMode => t(`settings.themes.${themeMode}`)}
          onChange={themeMode => dispatch(updateSettings({ themeMode }))}
        />
      </Section>

      <Card>
        <ValueRow label={t('settings.version')} value={version} />
      </Card>

      {openDialog === 'name' && <NameDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'server' && <ServerDialog onClose={() => setOpenDialog(null)} />}
    </Screen>
  );
}
