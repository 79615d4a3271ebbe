import Compass from 'lucide-react-native/icons/compass';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../components/ui/SegmentedControl/SegmentedControl';
import { useSettingsStore } from '../../store/StoresContext';
import OptionItem from './OptionItem/OptionItem';
import RuleSwitchItem from './OptionItem/RuleSwitchItem';
import SettingsGroup from './SettingsGroup/SettingsGroup';

const PLAYER_COUNTS = [4, 3] as const;
const TSUMO_PAYMENTS = ['loss', 'split'] as const;

export default function PlayersGroup(): ReactElement {
  const { t } = useTranslation();
  const players = useSettingsStore(state => state.rules.players);
  const sanmaTsumo = useSettingsStore(state => state.rules.sanmaTsumo);
  const updateRules = useSettingsStore(state => state.updateRules);

  return (
    <SettingsGroup title={t('settings.groups.table')}>
      <OptionItem
        icon={Users}
        label={t('settings.players.label')}
        description={t('settings.players.description')}
      >
        <SegmentedControl
          label={t('settings.players.label')}
          options={PLAYER_COUNTS.map(value => ({ value, label: t(`settings.players.${value}`) }))}
          value={players}
          onChange={value => updateRules({ players: value })}
        />
      </OptionItem>
      {players === 3 && (
        <OptionItem
          icon={HandCoins}
          label={t('settings.sanmaTsumo.label')}
          description={t('settings.sanmaTsumo.description')}
        >
          <SegmentedControl
            label={t('settings.sanmaTsumo.label')}
            options={TSUMO_PAYMENTS.map(value => ({
              value,
              label: t(`settings.sanmaTsumo.${value}`),
            }))}
            value={sanmaTsumo}
            onChange={value => updateRules({ sanmaTsumo: value })}
          />
        </OptionItem>
      )}
      {players === 3 && <RuleSwitchItem rule="northDora" icon={Compass} />}
    </SettingsGroup>
  );
}
