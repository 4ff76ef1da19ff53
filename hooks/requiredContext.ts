// Makes a React context together with a hook that insists on its provider.
import { createContext, useContext } from 'react';

export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [Context, useValue] as const;
}
