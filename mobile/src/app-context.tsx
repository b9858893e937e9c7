import type { Engine } from '@crosslane/core';
import { createContext, use, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import type { AppAdapters } from './platform/app-adapters.ts';
import { connectStores, createAppStores, type AppStores } from './stores/app-stores.ts';

interface AppContextValue {
  engine: Engine;
  adapters: AppAdapters;
  stores: AppStores;
}

interface AppProviderProps {
  engine: Engine;
  adapters: AppAdapters;
  children: ReactNode;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({ engine, adapters, children }: AppProviderProps): ReactElement {
  const stores = useMemo(() => createAppStores(engine), [engine]);
  // A layout effect subscribes before the passive effects of `children` can start the engine.
  useLayoutEffect(() => connectStores(engine, stores), [engine, stores]);
  const value = useMemo(() => ({ engine, adapters, stores }), [engine, adapters, stores]);
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('AppContext is null: the component must be rendered inside AppProvider');
  return value;
}

export function useEngine(): Engine {
  return useAppContext().engine;
}

export function useAdapters(): AppAdapters {
  return useAppContext().adapters;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}
