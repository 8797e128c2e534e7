import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { advanceTime, getTimestamp, SECOND_MS, setTime } from './clock';
import type { FakeDevice } from './fakeDevice/FakeDevice';
import { createScenario, type Scenario, type ScenarioOptions } from './scenario';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** `act` renders only when it ends, and each render can start a request that causes the next. */
const RENDER_PASS_COUNT = 4;

/** Runs `action`, and renders the results of the requests and storage operations that follow. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => action?.());
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex++) {
    await act(() => advanceTime(1));
  }
}

/** Runs every timer that is due within `durationMs`. */
export function runTimers(durationMs: number): Promise<void> {
  return flushUpdates(() => advanceTime(durationMs));
}

/** Moves the clock by `durationMs`, and runs only the last second's timers. */
export function skipTime(durationMs: number): Promise<void> {
  setTime(getTimestamp(durationMs - SECOND_MS));
  return runTimers(SECOND_MS);
}

/** Cold-starts the whole app on `device`. */
export async function renderApp(device: FakeDevice): Promise<void> {
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App dependencies={device.startProcess()} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
}

export async function renderScenario(options?: ScenarioOptions): Promise<Scenario> {
  const scenario = createScenario(options);
  await renderApp(scenario.device);
  return scenario;
}

/** Ends the app as the system does: its cleanup code stores and sends nothing. */
export async function killApp(device: FakeDevice): Promise<void> {
  device.killProcess();
  await screen.unmount();
}
