import type { ReactElement } from 'react';

import SwitchIndicator from '../../../components/ui/SwitchIndicator/SwitchIndicator';
import OptionItem, { type OptionItemProps } from './OptionItem';

interface SwitchItemProps extends Pick<OptionItemProps, 'icon' | 'label' | 'description'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export default function SwitchItem({
  isOn,
  onChange,
  ...itemProps
}: SwitchItemProps): ReactElement {
  return (
    <OptionItem
      {...itemProps}
      accessory={<SwitchIndicator isOn={isOn} />}
      pressableProps={{ role: 'switch', 'aria-checked': isOn, onPress: () => onChange(!isOn) }}
    />
  );
}
