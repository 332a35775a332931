import { encode } from 'uqr';

/** Returns the dark modules as an SVG path in a `size` × `size` view box that includes the quiet zone. */
export function buildQrPath(content: string): { path: string; size: number } {
  const { data, size } = encode(content, { ecc: 'M', border: 4 });
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return { path, size };
}
