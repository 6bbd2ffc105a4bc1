import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';

import { installTimeZone, TIME_ZONES } from '../../../test/timeZone';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

function renderPicker(onConfirm = jest.fn()) {
  render(
    <NativeDatePicker
      title="Expiry date"
      initialDate="2027-10-02"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return DatePicker.mock.lastCall[0];
}

it('opens a dark date picker that starts in 2000', () => {
  expect(renderPicker()).toMatchObject({
    modal: true,
    open: true,
    mode: 'date',
    theme: 'dark',
    minimumDate: new Date(2000, 0, 1),
  });
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  installTimeZone(timeZone);

  it('shows initialDate as a local day', () => {
    expect(renderPicker().date).toEqual(new Date(2027, 9, 2, 12));
  });

  it.each([0, 23])(
    'reports the local day of a date picked at hour %d',
    hour => {
      const onConfirm = jest.fn();

      renderPicker(onConfirm).onConfirm(new Date(2027, 9, 2, hour));

      expect(onConfirm).toHaveBeenCalledWith('2027-10-02');
    },
  );
});
