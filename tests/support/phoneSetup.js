jest.mock('expo-sqlite', () => require('./deviceStandIns').sqlite);
jest.mock('expo-localization', () => require('./deviceStandIns').localization);
jest.mock('expo-file-system', () => require('./deviceStandIns').fileSystem);
jest.mock('expo-sharing', () => require('./deviceStandIns').sharing);
jest.mock('expo-document-picker', () => require('./deviceStandIns').documentPicker);
jest.mock('@bacons/apple-targets', () => require('./deviceStandIns').appleTargets);
jest.mock('expo-notifications', () => require('./notificationsStandIn'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// React Native's own mock leaves this method of the real TextInput out.
require('react-native').TextInput.prototype.setSelection = jest.fn();
