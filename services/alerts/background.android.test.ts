import { AppRegistry } from 'react-native';

import { phone } from '@/test/native/phone';

test('a process that Android starts for the service has the task that the last one was running', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  phone.setAppState('background');
  const { keepRunning } = await import('./background');
  await keepRunning?.(true);
  expect(phone.foregroundService).toBeNull();

  phone.setAppState('active');
  await keepRunning?.(true);
  expect(register).toHaveBeenCalledWith(`${phone.foregroundService?.taskName}1`, expect.any(Function));
});
