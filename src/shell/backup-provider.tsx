import type { ReactNode } from 'react';

export function BackupProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
