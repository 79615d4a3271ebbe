import type { ReactElement } from 'react';

import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';

export default function History(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="History" />
    </Screen>
  );
}
