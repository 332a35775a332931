import type { SecurityPorts } from '../../src/ports/security';

export function createFakeSecurityPorts(): SecurityPorts {
  return {};
}
