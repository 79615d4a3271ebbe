import Tag from 'lucide-react-native/icons/tag';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../store/StoresContext';
import LanguagePicker from './LanguagePicker/LanguagePicker';
import SwitchItem from './OptionItem/SwitchItem';
import SettingsGroup from './SettingsGroup/SettingsGroup';

export default function AppGroup(): ReactElement {
  const { t } = useTranslation();
  const hasTileLabels = useSettingsStore(state => state.hasTileLabels);
  const isHapticsEnabled = useSettingsStore(state => state.isHapticsEnabled);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <SettingsGroup title={t('settings.groups.app')}>
      <LanguagePicker />
      <SwitchItem
        icon={Tag}
        label={t('settings.tileLabels.label')}
        description={t('settings.tileLabels.description')}
        isOn={hasTileLabels}
        onChange={value => updateSettings({ hasTileLabels: value })}
      />
      <SwitchItem
        icon={Vibrate}
        label={t('settings.haptics.label')}
        description={t('settings.haptics.description')}
        isOn={isHapticsEnabled}
        onChange={value => updateSettings({ isHapticsEnabled: value })}
      />
    </SettingsGroup>
  );
}
