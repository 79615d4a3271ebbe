import { render, screen } from '@testing-library/react-native';

import AppText from './AppText';

it('passes aria-live to the native live region prop', () => {
  render(<AppText aria-live="polite">3</AppText>);

  expect(screen.getByText('3')).toHaveProp('accessibilityLiveRegion', 'polite');
});
