import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { device } from '../support/deviceStandIns';
import { system } from '../support/notificationsStandIn';
import { openWorld, START } from '../support/world';

const foregroundListeners = new Set();

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  device.reset();
  system.reset();
  await AsyncStorage.clear();
  AppState.addEventListener.mockImplementation((_, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  });
});

/** Lets a command, its renders and its follow-up work finish. */
export async function settle(action = () => {}) {
  await act(async () => void action());
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(5));
}

/** Stores a mission as an earlier launch would have. */
export const withMission = (mission) => openWorld({ sql: device.sql, mission });

export async function launch() {
  const now = Date.now();
  renderRouter('app');
  jest.setSystemTime(now);
  await settle();
}

export const foreground = () => settle(() => foregroundListeners.forEach((listener) => listener('active')));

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
