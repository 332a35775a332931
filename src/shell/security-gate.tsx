import type { ReactNode } from 'react';

export function SecurityGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
