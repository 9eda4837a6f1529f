import { BackHandler } from 'react-native';

import { backButton } from './backButton';

test('calls the listener and consumes the press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  backButton.subscribe(listener);
  const [, handlePress] = addEventListener.mock.lastCall;

  const isConsumed = handlePress();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});
