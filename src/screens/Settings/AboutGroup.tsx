import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/ui/AppText/AppText';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../styles/theme';
import OptionItem from './OptionItem/OptionItem';
import SettingsGroup from './SettingsGroup/SettingsGroup';

const TOPICS = [
  { id: 'photos', icon: ShieldCheck },
  { id: 'unscored', icon: CircleSlash },
  { id: 'credits', icon: Heart },
] as const;

export default function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();

  return (
    <SettingsGroup title={t('settings.groups.about')}>
      <OptionItem
        icon={Info}
        label={t('settings.about.version')}
        accessory={
          <AppText variant="bodyStrong" color={colors.textSecondary} isLatin>
            {deviceInfo.getAppVersion()}
          </AppText>
        }
      />
      {TOPICS.map(({ id, icon }) => (
        <OptionItem
          key={id}
          icon={icon}
          label={t(`settings.about.${id}.label`)}
          description={t(`settings.about.${id}.description`)}
        />
      ))}
    </SettingsGroup>
  );
}
