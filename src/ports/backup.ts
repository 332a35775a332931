export type BackupPorts = Record<string, never>;
