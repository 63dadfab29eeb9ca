import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { useDialog } from '@/components/ui/Dialog';
import { hideToast } from '@/components/ui/Toast';
import { closeServices } from '@/lib/tracker/launch';
import { appState, device } from '../support/deviceStandIns';
import { system } from '../support/notificationsStandIn';
import { openWorld, START } from '../support/world';

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  device.reset();
  system.reset();
  hideToast();
  useDialog.setState({ open: null });
  AppState.addEventListener.mockImplementation(appState.addEventListener);
});

/** Lets a command, its renders and its follow-up work finish. */
export async function settle(action = () => {}) {
  await act(async () => void action());
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(5));
}

/** Stores a mission as an earlier launch would have. */
export const withMission = (mission) => openWorld({ sql: device.sql, mission });

export async function launch() {
  await closeServices();
  const now = Date.now();
  renderRouter('app');
  jest.setSystemTime(now);
  await settle();
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

export const foreground = () => settle(() => device.enter('active'));

export const id = (testId) => screen.getByTestId(testId);

export async function fire(element, event, ...data) {
  fireEvent(element, event, ...data);
  await settle();
}

export const tap = (testId) => fire(id(testId), 'press');

export const type = (testId, text) => fire(id(testId), 'changeText', text);

export async function logPreset(minor) {
  await tap('log-income');
  await tap(`preset-${minor}`);
  await tap('entry-save');
}
