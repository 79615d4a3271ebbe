import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Pill from '../../ui/Pill/Pill';

export default function ThreePlayerPill(): ReactElement {
  const { t } = useTranslation();

  return <Pill icon={Users} tone="accent" label={t('common.threePlayerRules')} />;
}
