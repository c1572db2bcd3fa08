import { SECOND } from '../../src/model/time';

/**
 * Resolves once no other tab runs the app, whose stores each allow one writer.
 * A reload holds the lock a moment longer, so `onWaiting` is called only after a while.
 */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, SECOND);
  return new Promise((resolve) => {
    navigator.locks.request('simulated-phone', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}
