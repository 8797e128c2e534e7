import fc from 'fast-check';

import { START_TIME } from './clock';

fc.configureGlobal({ seed: 1 });

let consoleSpies: jest.SpyInstance[];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

// A warning, such as React's about an update outside `act`, fails its test.
afterEach(() => {
  const messages = consoleSpies.flatMap(spy => spy.mock.calls.map(([message]) => message));
  consoleSpies.forEach(spy => spy.mockRestore());
  expect(messages).toEqual([]);
});
