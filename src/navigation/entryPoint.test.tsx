import '../../dev/testing/nativeModules';

import { render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  jest.requireActual('../../index');
});

test.each(['report-location', 'receive-notifications'])(
  'defines the task %s without mounting a component',
  (taskName) => {
    expect(isTaskDefined(taskName)).toBe(true);
  },
);

test('a first launch shows Sign in', async () => {
  const Root = registerComponent.mock.lastCall[1]();

  render(<Root />);

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
});
