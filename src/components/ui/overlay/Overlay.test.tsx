import { StackActions, useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { object } from 'yup';

import { renderScreen } from '../../../../dev/testing/renderWithProviders';
import { fillFields } from '../../../../dev/testing/userActions';
import { durationsMs } from '../../../theme';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** Opens a sheet, types in it, and covers its screen, as a tap on a notification does. */
async function renderCoveredSheet() {
  const onRender = jest.fn();
  await renderScreen(function SheetScreen() {
    onRender(useNavigation());
    return (
      <FormSheet
        isVisible
        title="Cancel trip"
        submitLabel="Confirm"
        initialValues={{ reason: '' }}
        validationSchema={object()}
        onSubmit={jest.fn()}
        onClose={jest.fn()}
      >
        <TextField name="reason" label="Reason" />
      </FormSheet>
    );
  });
  const [navigation] = onRender.mock.lastCall;
  await fillFields({ Reason: 'Flat tyre' });
  await act(async () => navigation.dispatch(StackActions.push('Previous')));
  await act(() => jest.advanceTimersByTimeAsync(durationsMs.overlay));
  return navigation;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is hidden while another screen covers its owner', async () => {
  await renderCoveredSheet();

  expect(screen.queryByLabelText('Reason')).toBeNull();
});

it('keeps its input until its owner is shown again', async () => {
  const navigation = await renderCoveredSheet();

  await act(async () => navigation.navigate('Tested', undefined, { pop: true }));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Flat tyre');
});
