import { BackHandler } from 'react-native';

import { flushUpdates } from './renderApp';

/** Jest runs as iOS, whose `BackHandler` does nothing. Returns a function that presses Back. */
export function installBackButton(): () => Promise<void> {
  const handlers = new Set<Function>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => flushUpdates(() => [...handlers].reverse().some(handler => handler()));
}
