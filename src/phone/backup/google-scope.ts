/** Grants access to the app's own hidden folder, and to nothing else in the owner's Drive. */
export const DRIVE_APPDATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
