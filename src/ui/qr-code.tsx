import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { buildQrPath } from '../lib/qr-code';

/** Black on white in both themes, as scanners require. */
export function QrCode({ content, label, width }: { content: string; label: string; width: number }): ReactNode {
  const { path, size } = useMemo(() => buildQrPath(content), [content]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
