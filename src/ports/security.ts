interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

/** Strong biometrics only. The phone's own passcode is never accepted. */
export interface Biometrics {
  /** False without a sensor, without an enrolled finger or face, or when the permission is denied. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false on a cancel and on every failure; it never rejects. */
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}

export interface AppSwitcher {
  /** Hides or shows the app's preview in the list of recent apps. */
  setPreviewHidden(isHidden: boolean): void;
}

type LicenceStatus = 'free' | 'licensed';

export type PurchaseResult = { status: 'licensed'; file: Uint8Array } | { status: 'cancelled' | 'notFound' };

/** A store that sells signed licence files. Each method rejects if the store is unreachable. */
export interface LicenceProvider {
  /** The status of the store account, which can differ from the status of this phone. */
  getStatus(): Promise<LicenceStatus>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
}

export interface SecurityPorts {
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  /** The publisher's raw Ed25519 key in hex, or null in a build without one. */
  licencePublicKey: string | null;
  licenceProvider: LicenceProvider | null;
}
