import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';

function WhenFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

/** Mounts `children` while the enclosing screen has the focus, and always outside a navigator. */
export function WhenVisible({ children }: { children: ReactNode }): ReactNode {
  return useContext(NavigationContext) ? <WhenFocused>{children}</WhenFocused> : children;
}
