import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { object, string } from 'yup';

import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { pressButton } from '../../../../dev/testing/userActions';
import { durationsMs } from '../../../theme';
import { ActionMenu } from '../overlay/ActionSheet';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

function TripActions() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionMenu
        title="Trip"
        actions={[{ label: 'Cancel trip', onPress: () => setIsOpen(true) }]}
      />
      <FormSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Cancel trip"
        initialValues={{ reason: '' }}
        validationSchema={object({ reason: string().required() })}
        onSubmit={jest.fn()}
        submitLabel="Confirm"
      >
        <TextField name="reason" label="Reason" />
      </FormSheet>
    </>
  );
}

async function openSheet() {
  await pressButton('More actions');
  await pressButton('Cancel trip');
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderWithProviders(<TripActions />);
  await openSheet();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Flat tyre'));
});
afterEach(() => jest.useRealTimers());

it('keeps its text when the sheet that opened it unmounts', async () => {
  await act(() => jest.advanceTimersByTimeAsync(durationsMs.overlay));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Flat tyre');
});

it('hides the screen behind it from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it('asks before discarding its text', async () => {
  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('starts empty when it reopens right after a save', async () => {
  await pressButton('Confirm');

  await openSheet();

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});
