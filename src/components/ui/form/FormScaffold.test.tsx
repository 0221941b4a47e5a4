import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { object, string } from 'yup';

import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../../dev/testing/testServices';
import { pressButton } from '../../../../dev/testing/userActions';
import { createNumberSchema } from '../../../utils/numberInput';
import { RequestError } from '../../../utils/requestError';
import { FormScaffold } from './FormScaffold';
import { OFFLINE_REASON } from './SubmitButton';
import { NumberField, TextField } from './TextField';

const validationSchema = object({
  plate: string().trim().required('Enter the plate'),
  capacityM3: createNumberSchema(),
});

function renderForm(onSubmit = jest.fn()) {
  return renderWithProviders(
    <FormScaffold
      title="New truck"
      initialValues={{ plate: '', capacityM3: '7,5' }}
      validationSchema={validationSchema}
      onSubmit={onSubmit}
      submitLabel="Save"
      successMessage="Truck saved"
    >
      <TextField name="plate" label="Plate" />
      <NumberField name="capacityM3" label="Capacity" />
    </FormScaffold>,
  );
}

const typePlate = (plate) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Plate'), plate));

function createRefusal(fieldErrors?) {
  return new RequestError({ status: 409, code: 'conflict', message: 'Not saved.', fieldErrors });
}

async function submitPlate(onSubmit) {
  const rendered = await renderForm(onSubmit);
  await typePlate(' HR-1 ');
  await pressButton('Save');
  return rendered;
}

it('submits the values as cast by the schema', async () => {
  const onSubmit = jest.fn();
  await submitPlate(onSubmit);

  expect(onSubmit.mock.calls[0][0]).toEqual({ plate: 'HR-1', capacityM3: 7.5 });
});

it('confirms a save and goes back without the discard prompt', async () => {
  const { hasGoneBack } = await submitPlate(jest.fn());

  expect(screen.getByText('Truck saved')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(true);
});

it('marks an invalid field and does not submit', async () => {
  const onSubmit = jest.fn();
  await renderForm(onSubmit);

  await pressButton('Save');

  expect(screen.getByText('Enter the plate')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('ignores a second press while saving', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await submitPlate(onSubmit);

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('shows the server message and keeps the input', async () => {
  await submitPlate(jest.fn().mockRejectedValue(createRefusal()));

  expect(screen.getByText('Not saved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue(/HR-1/);
});

it('shows a server field error until that field changes', async () => {
  await submitPlate(jest.fn().mockRejectedValue(createRefusal({ plate: 'Plate in use' })));
  expect(screen.getByText('Plate in use')).toBeOnTheScreen();

  await typePlate('HR-2');

  expect(screen.queryByText('Plate in use')).toBeNull();
});

it('shows a server field error that has no field', async () => {
  await submitPlate(jest.fn().mockRejectedValue(createRefusal({ plantId: 'Unknown plant' })));

  expect(screen.getByText('Unknown plant')).toBeOnTheScreen();
});

it('stays open when onSubmit resolves to false', async () => {
  const { hasGoneBack } = await submitPlate(jest.fn().mockResolvedValue(false));

  expect(hasGoneBack()).toBe(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('disables saving with the reason while offline', async () => {
  const { dependencies } = await renderForm();

  act(() => setOnline(dependencies, false));

  expect(await screen.findByText(OFFLINE_REASON)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('leaves an unedited form without asking', async () => {
  const { hasGoneBack } = await renderForm();

  await pressButton('Back');

  expect(hasGoneBack()).toBe(true);
});

it.each([
  ['Keep editing', false],
  ['Discard', true],
])('asks before leaving an edited form: %s', async (answer, expectedHasGoneBack) => {
  const { hasGoneBack } = await renderForm();
  await typePlate('HR-1');

  await pressButton('Back');
  await pressButton(answer);

  await waitFor(() => expect(screen.queryByText('Discard changes?')).toBeNull());
  expect(hasGoneBack()).toBe(expectedHasGoneBack);
});
