import { deviceAdapters } from '../../adapters';
import { createFakeAdapters } from '.';

// These libraries need their native side as soon as they are imported.
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem() {},
  setItem() {},
  removeItem() {},
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('react-native-pdf', () => 'Pdf');

test.each(Object.keys(deviceAdapters))('the fake %s has every member of the real one', (name) => {
  const fake = createFakeAdapters({})[name];

  expect(Object.keys(fake)).toEqual(expect.arrayContaining(Object.keys(deviceAdapters[name])));
});
