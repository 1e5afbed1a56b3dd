import {act, fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {AppState} from 'react-native';
import App from '../../App';
import {createTestServices} from './createTestServices';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

/** Runs the timers that are due within `milliseconds`, and the promises that they settle. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime();
}

/** Launches the whole app with `createTestServices(options)`, which it returns. */
export async function renderApp(options?) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

export async function changeAppState(status) {
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(status)),
  );
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(50);
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', {name}));
}

export async function pressRadio(name) {
  await pressElement(screen.getByRole('radio', {name}));
}

export async function pressSwitch(name) {
  await pressElement(screen.getByRole('switch', {name}));
}

export async function pressTestId(testID) {
  await pressElement(screen.getByTestId(testID));
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openTab(tab) {
  await pressTestId(`tab-${tab}`);
}

export async function openMoreScreen(name) {
  await openTab('more');
  await pressTestId(`more-${name}`);
}
