import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

it('passes aria-live to the native text as a live region', () => {
  render(<AppText aria-live="polite">Enter a name</AppText>);

  expect(screen.getByText('Enter a name')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
