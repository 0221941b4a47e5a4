import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

function renderPicker() {
  const onConfirm = jest.fn();
  render(
    <NativeDateTimeInput
      isVisible
      mode="datetime"
      value={new Date('2027-01-10T20:30:00Z')}
      timeZone="Asia/Tokyo"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return { onConfirm, pickerProps: jest.mocked(DateTimePickerModal).mock.lastCall[0] };
}

test('opens on the local time of the given zone', () => {
  expect(renderPicker().pickerProps.date).toEqual(new Date(2027, 0, 11, 5, 30));
});

test('reads the picked time in the given zone', () => {
  const { onConfirm, pickerProps } = renderPicker();

  pickerProps.onConfirm(new Date(2027, 0, 12, 7, 0));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-01-11T22:00:00Z'));
});
