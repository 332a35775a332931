declare module 'pngjs/browser' {
  export class PNG {
    static sync: { write(image: PNG): Uint8Array };
    constructor(size: { width: number; height: number });
    /** RGBA bytes, row by row. */
    data: Uint8Array;
  }
}
