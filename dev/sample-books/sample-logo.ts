import { base64 } from '@scure/base';
import { PNG } from 'pngjs/browser';
import type { Logo } from '../../src/domain/business';

const SIDE_PIXELS = 192;
const BLUE = [11, 79, 108, 255];
const WHITE = [255, 255, 255, 255];

/** `x` and `y` are in [-1, 1], with the origin at the centre of the image. */
function isInsideFish(x: number, y: number): boolean {
  const isBody = Math.hypot((x + 0.15) / 0.52, y / 0.3) < 1;
  const isTail = x < 0.66 && Math.abs(y) < (x - 0.26) * 0.75;
  const isEye = Math.hypot(x + 0.43, y + 0.06) < 0.05;
  return (isBody || isTail) && !isEye;
}

export function drawSampleLogo(): Logo {
  const image = new PNG({ width: SIDE_PIXELS, height: SIDE_PIXELS });
  const radius = SIDE_PIXELS / 2;
  for (let row = 0; row < SIDE_PIXELS; row++) {
    for (let column = 0; column < SIDE_PIXELS; column++) {
      const color = isInsideFish(column / radius - 1, row / radius - 1) ? WHITE : BLUE;
      image.data.set(color, (row * SIDE_PIXELS + column) * color.length);
    }
  }
  return { width: SIDE_PIXELS, height: SIDE_PIXELS, pngBase64: base64.encode(Uint8Array.from(PNG.sync.write(image))) };
}
