export type SecurityPorts = Record<string, never>;
