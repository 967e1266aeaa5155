import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white with the standard's margin, in both themes: anything else costs scans. */
export function QrCode({
  payload,
  label,
  size,
}: {
  payload: string;
  label: string;
  size: number;
}): ReactNode {
  const { modules, path } = useMemo(() => {
    const { data, size: modules } = encode(payload, { ecc: 'M', border: 4 });
    return {
      modules,
      path: data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join(''),
    };
  }, [payload]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', overflow: 'hidden', borderRadius: 8 }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
