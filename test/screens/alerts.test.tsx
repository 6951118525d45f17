import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Linking, Platform } from 'react-native';

import { DAY, HOUR } from '@/core/time/durations';
import { anAlert, aPlace, MILD } from '@/dev/samples';
import { withApp } from '@/test/support/openApp';
import { phone } from '@/test/support/phone';

const app = withApp();

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => app.stack.weather.setEveryHour(MILD));

test('a temperature gets a keyboard with a minus sign', async () => {
  await app.open('/alerts', { tier: 'basic' });
  await press('Create');

  const field = await screen.findByLabelText('Threshold');
  expect(field).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  fireEvent.changeText(field, '-');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  fireEvent.changeText(field, '-5');
  await press('Save');

  expect(await screen.findByText('Temperature below −5 °F')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText('Pending sync').length).toBe(0));
});

test('the system’s back button asks before typed text is lost', async () => {
  const handlers = new Set<(event: any) => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => phone.listen(handlers, handler));
  const pressBack = () => act(() => void [...handlers].reverse().some((handler) => handler({})));
  await app.open('/alerts', { tier: 'basic' });
  await press('Create');
  fireEvent.changeText(await screen.findByLabelText('Threshold'), '28');

  pressBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Threshold')).toHaveDisplayValue('28');

  pressBack();
  await press('Discard');
  expect(await screen.findByText('No custom alerts yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Threshold')).toBeNull();
});

test('the banner opens system settings, and leaves once notifications are allowed', async () => {
  phone.permissions.notifications = 'denied';
  await app.open('/alerts', {});

  await press(/Notifications are off/);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  phone.permissions.notifications = 'granted';
  act(phone.returnToApp);
  await waitFor(() => expect(screen.queryAllByText('Notifications are off').length).toBe(0));
});

test('a day offline, a row says that its forecast is stale', async () => {
  const place = aPlace();
  await app.open('/alerts', { tier: 'basic', places: [place], alerts: [anAlert(place)] });
  await screen.findByText('Watching. Lowest ahead 65 °F');

  phone.connected = false;
  app.skip(DAY + HOUR);
  await app.open('/alerts');

  expect(
    await screen.findByRole('button', { name: /Lowest ahead 65 °F\. Stale/ }),
  ).toBeOnTheScreen();
});
