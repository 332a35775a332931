import type { ReactNode } from 'react';
import type { SecurityPorts } from '../../src/ports/security';
import type { DevDevice } from '../dev-device';

export async function createDevSecurity(_device: DevDevice): Promise<{ ports: SecurityPorts; controls: ReactNode }> {
  return { ports: {}, controls: null };
}
