jest.mock('expo-sqlite', () => require('./deviceStandIns').sqlite);
jest.mock('expo-localization', () => require('./deviceStandIns').localization);
jest.mock('expo-file-system', () => require('./deviceStandIns').fileSystem);
jest.mock('expo-sharing', () => require('./deviceStandIns').sharing);
jest.mock('expo-document-picker', () => require('./deviceStandIns').documentPicker);
jest.mock('@bacons/apple-targets', () => require('./deviceStandIns').appleTargets);
jest.mock('expo-notifications', () => require('./notificationsStandIn'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The app opens its database once per process. Here each render is a new launch.
jest.mock('@/lib/tracker/launch', () => ({
  launchServices: () => require('@/lib/tracker/services').openServices(),
}));
