import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressByRole(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** Types into each field, given by its label. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}

export async function selectOption(fieldLabel: string, optionName: string | RegExp): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressByRole('radio', optionName);
}
