import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../../store/StoresContext';
import SwitchItem from './SwitchItem';

interface RuleSwitchItemProps {
  rule: 'redDora' | 'openTanyao' | 'kiriageMangan' | 'northDora';
  icon: LucideIcon;
}

export default function RuleSwitchItem({ rule, icon }: RuleSwitchItemProps): ReactElement {
  const { t } = useTranslation();
  const isOn = useSettingsStore(state => state.rules[rule]);
  const updateRules = useSettingsStore(state => state.updateRules);

  return (
    <SwitchItem
      icon={icon}
      label={t(`settings.${rule}.label`)}
      description={t(`settings.${rule}.description`)}
      isOn={isOn}
      onChange={value => updateRules({ [rule]: value })}
    />
  );
}
