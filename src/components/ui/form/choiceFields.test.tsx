import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { DateTimeBox } from './DateTimeField';
import { PickerBox } from './PickerField';
import { SelectBox } from './SelectField';

const options = [1, 3, 6].map((months) => ({ value: months, label: `${months} months` }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('SelectBox reports an option that was found by search', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <SelectBox label="Package" isSearchable options={options} value={null} onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Package: Choose' }));
  fireEvent.changeText(screen.getByLabelText('Search'), ' 6 M');

  fireEvent.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith(6);
});

it('PickerBox reports the option chosen in the system picker', async () => {
  const onChange = jest.fn();
  const isWheel = Platform.OS === 'ios';
  await renderWithProviders(
    <PickerBox label="Package" options={options} value={1} onChange={onChange} />,
  );
  if (isWheel) fireEvent.press(screen.getByRole('button', { name: 'Package: 1 months' }));

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 3, 1);
  if (isWheel) fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(3);
});

it.each([
  ['datetime', '2027-01-10T20:30:00.000Z'],
  ['date', '2027-01-11'],
  ['time', '05:30'],
])('DateTimeBox in %s mode reports %s in its time zone', async (mode, expectedValue) => {
  const onChange = jest.fn();
  const DateTimeInput = jest.fn(() => null);
  await renderWithProviders(
    <DateTimeBox label="When" mode={mode} timeZone="Asia/Tokyo" value={null} onChange={onChange} />,
    { dependencies: { DateTimeInput } },
  );

  act(() => DateTimeInput.mock.lastCall[0].onConfirm(new Date('2027-01-10T20:30:00Z')));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
