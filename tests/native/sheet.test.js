import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { Keyboard, Modal, Platform, TextInput } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { device } from '../support/deviceStandIns';
import { fire, foreground, id, launch, logPreset, tap, withMission } from './phone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

beforeEach(async () => {
  await withMission();
  await launch();
});

const pressAt = (testId, pageX, pageY) => fire(id(testId), 'press', { nativeEvent: { pageX, pageY } });

test('going from the note back to the amount brings the keypad, and on Android closes the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tap('log-income');
  await fire(id('entry-note'), 'focus');
  expect(screen.queryByTestId('key-1')).toBeNull();
  await fire(id('entry-amount'), 'focus');
  expect(id('key-1')).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the keypad acts at the caret that the phone reports, and holding backspace clears', async () => {
  await tap('log-income');
  for (const key of '3650') await tap(`key-${key}`);
  await fire(id('entry-amount'), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  for (const key of ['backspace', '9']) await tap(`key-${key}`);
  expect(id('entry-amount')).toHaveDisplayValue('3,950');
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(3, 3);
  await fire(id('key-backspace'), 'longPress');
  expect(id('entry-amount')).toHaveDisplayValue('');
});

test('the phone’s number format reaches the field and Save', async () => {
  Object.assign(device.locale, { decimalSeparator: ',', digitGroupingSeparator: '.' });
  await foreground();
  await tap('log-income');
  await tap('preset-50000');
  expect(id('entry-amount')).toHaveDisplayValue('50.000');
  expect(id('entry-save')).toHaveTextContent('Save UGX 50.000');
});

test('selected text is not painted over', async () => {
  await tap('log-income');
  expect(id('entry-note').props.selectionColor).toMatch(
    Platform.OS === 'android' ? /^rgba\(.*, 0\.\d+\)$/ : /^#/,
  );
});

test('a screen reader cannot reach what lies behind a dialog or the currency sheet', async () => {
  await tap('log-income');
  await tap('preset-5000');
  await tap('sheet-close');
  expect(screen.queryByTestId('entry-save')).toBeNull();
  const modalViews = screen
    .UNSAFE_getAllByProps({ accessibilityViewIsModal: true })
    .filter(({ type }) => type === 'View');
  expect(modalViews.length).toBe(2);

  for (const testId of ['confirm', 'tab-settings', 'edit-mission', 'mission-currency']) await tap(testId);
  expect(screen.queryByTestId('mission-save')).toBeNull();
  // Android would report no keyboard inside a Modal's window, and the list would stay under it.
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('the sheet’s drag runs on the UI thread', async () => {
  await tap('log-income');
  const { config, handlers } = getByGestureTestId('sheet-drag');
  expect(config.runOnJS).toBeFalsy();
  expect(handlers.isWorklet.filter(() => true)).toEqual([true, true]);
});

test('a second tap on the same spot is dropped, while one elsewhere and a repeated key count', async () => {
  await pressAt('log-income', 200, 700);
  expect(id('tap-shield')).toHaveStyle({ left: 170, top: 670, width: 60, height: 60 });
  await pressAt('key-0', 205, 704);
  for (const key of '550') await pressAt(`key-${key}`, 200, 600);
  expect(id('entry-amount')).toHaveDisplayValue('550');
});

test('meeting today’s goal is felt once', async () => {
  const thumps = () => Haptics.impactAsync.mock.calls.filter(([style]) => style === 'heavy').length;
  const felt = [];
  for (let fare = 0; fare < 3; fare++) {
    await logPreset(50_000);
    felt.push(thumps());
  }
  expect(felt).toEqual([0, 1, 1]);
});
