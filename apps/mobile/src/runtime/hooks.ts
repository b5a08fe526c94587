import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { Account } from './openAccount';
import type { Runtime } from './startRuntime';
import type { AppState } from './state/store';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<Account | null>(null);

export const useAppSelector = useSelector.withTypes<AppState>();

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount works only in the signed-in screens');
  return account;
}
