import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RuleSwitchItem from './OptionItem/RuleSwitchItem';
import SettingsGroup from './SettingsGroup/SettingsGroup';

export default function RulesGroup(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsGroup title={t('settings.groups.rules')}>
      <RuleSwitchItem rule="redDora" icon={Sparkles} />
      <RuleSwitchItem rule="openTanyao" icon={LockOpen} />
      <RuleSwitchItem rule="kiriageMangan" icon={ArrowUpToLine} />
    </SettingsGroup>
  );
}
