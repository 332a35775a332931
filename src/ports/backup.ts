export type Bytes = Uint8Array<ArrayBuffer>;

/** Android also reports a build whose signing key Google does not know as `cancelled`. */
export type SignInResult = 'signedIn' | 'cancelled';

/** Access to one Google account, limited to the app's hidden Drive folder. */
export interface GoogleAuth {
  /**
   * Always interactive. Runs `verifySession` with the new session in place, and rejects on any failure other than a
   * cancellation. After a failure the phone has its previous session again or, if the platform has discarded that, none.
   */
  signIn(verifySession: () => Promise<void>): Promise<SignInResult>;
  /** Asks only the phone, not Google. */
  hasSession(): Promise<boolean>;
  /** Forgets the session on this phone only. Revoking it would sign out the owner's other phones too. */
  signOut(): Promise<void>;
  /**
   * Returns a token other than `rejectedToken`, or null when the owner has to sign in again.
   * Rejects when Google cannot be reached.
   */
  getAccessToken(rejectedToken?: string): Promise<string | null>;
}

/** Files in a directory that only this app can read. */
export interface PrivateFiles {
  /** Rejects unless every byte was written, and then leaves an existing file as it was. */
  writeFile(fileName: string, bytes: Bytes): Promise<void>;
  readFile(fileName: string): Promise<Bytes>;
  /** Does nothing if the file is missing. */
  deleteFile(fileName: string): Promise<void>;
}

export interface DatabaseQuarantine {
  /** Moves a closed database and its journals to a directory where nothing overwrites them. */
  addDatabase(fileName: string): Promise<void>;
  hasDatabase(): boolean;
}

export interface BackupPorts {
  /** Null in a build without Google client ids. */
  googleAuth: GoogleAuth | null;
  fetch(url: string, init: RequestInit): Promise<Response>;
  sleep(durationMs: number): Promise<void>;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
  /** A random id that the system does not copy when it transfers the app's data to another phone. */
  getDeviceId(): Promise<string>;
  files: PrivateFiles;
  quarantine: DatabaseQuarantine;
}
