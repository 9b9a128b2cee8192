import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { App } from '@/App';

import type { TestServices } from './testContext';

type Name = string | RegExp;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Lets pending promises and the renders that they cause complete. */
export async function flushUpdates() {
  await act(async () => {});
}

/** Launches the whole app on `services`, at the deep link `path` if one is given. */
export async function renderApp(services: TestServices, path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `deckle://${path}` : null);
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await render(<App services={services} />);
  await flushUpdates();
}

/** Discards the app's memory and launches it again on the same storage. */
export async function restartApp(services: TestServices, path?: string) {
  await screen.unmount();
  await renderApp(services, path);
}

export async function emitAppState(state: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function pressControl(name: Name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets the `DateField` with `label` to `date`, given as YYYY-MM-DD. */
export async function pickDate(label: string, date: string) {
  await pressControl(new RegExp(`^${label}: `));
  await fillField('YYYY-MM-DD', date);
  await pressControl('Done');
}
