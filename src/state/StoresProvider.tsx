import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

import type { Stores } from './createStores';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({
  stores,
  children,
}: PropsWithChildren<{ stores: Stores }>): ReactNode {
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresProvider ancestor');
  return stores;
}
