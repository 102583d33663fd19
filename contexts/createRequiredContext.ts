import { createContext, use, type Context } from "react";

/** Returns a context and a hook that reads it, which throws when no provider is mounted. */
export function createRequiredContext<TValue>(name: string): [Context<TValue | null>, () => TValue] {
  const context = createContext<TValue | null>(null);
  function useValue(): TValue {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component.`);
    return value;
  }
  return [context, useValue];
}
