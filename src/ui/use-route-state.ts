import { NavigationRouteContext } from '@react-navigation/native';
import { type Dispatch, type SetStateAction, useCallback, useContext, useState } from 'react';

/** Each opening of a screen has a key of its own. It is undefined outside a navigator. */
export function useRouteKey(): string | undefined {
  return useContext(NavigationRouteContext)?.key;
}

/**
 * `useState` for a component that can be part of a reused screen, which stays mounted from one route to the next. It
 * behaves as if the component had mounted again: the state restarts, and a setter of an earlier route does nothing.
 * A change of `resetKey` has the same effect.
 */
export function useRouteState<State>(
  initialState: State | (() => State),
  resetKey?: string,
): [State, Dispatch<SetStateAction<State>>] {
  const scope = `${useRouteKey()} ${resetKey}`;
  const createEntry = (): { scope: string; state: State } => ({
    scope,
    state: initialState instanceof Function ? initialState() : initialState,
  });
  const [entry, setEntry] = useState(createEntry);
  const setState = useCallback(
    (action: SetStateAction<State>) =>
      setEntry((current) => {
        if (current.scope !== scope) return current;
        const state = action instanceof Function ? action(current.state) : action;
        return Object.is(state, current.state) ? current : { scope, state };
      }),
    [scope],
  );
  if (entry.scope === scope) return [entry.state, setState];

  const newEntry = createEntry();
  setEntry(newEntry);
  return [newEntry.state, setState];
}
