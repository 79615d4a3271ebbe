import type { ReactElement } from 'react';

import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';

export default function ScoreTable(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ScoreTable" />
    </Screen>
  );
}
