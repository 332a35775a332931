import type { SecurityPorts } from '../../ports/security';

export function createSecurityPorts(): SecurityPorts {
  return {};
}
