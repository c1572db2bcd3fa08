import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { App } from '../../app/app';
import { scopeOf } from '../../app/retention';
import type { AppState } from '../../app/state';
import type { Scope } from '../../history/scope';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('A screen is shown before the app has opened');
  return app;
}

/** Redraws when the selection changes, compared one level deep. */
export const useAppState = <Selection>(select: (state: AppState) => Selection): Selection =>
  useStore(useApp().store, useShallow(select));

/** The last `days` days of the source on show, or all that is kept. */
export const useScope = (days?: number): Scope => useAppState((state) => scopeOf(state, days));
