import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { radius } from '@/ui/theme';

const ROWS = Array.from({ length: 15 }, (_, row) => row - 7);

/** The welcome picture: vines under the Andes at dusk. Like a photograph, it is the same in both themes. */
export function Vineyard({ height }: { height: number }): ReactNode {
  return (
    <View aria-hidden style={{ height, overflow: 'hidden', borderRadius: radius.surface }}>
      <Svg width="100%" height="100%" viewBox="0 0 400 260" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={260} fill="#F2B98B" />
        <Circle cx={268} cy={104} r={120} fill="#F6C99A" />
        <Circle cx={268} cy={104} r={78} fill="#F9D9AC" />
        <Circle cx={268} cy={104} r={36} fill="#FFF4DC" />
        <Path d="M0 118 46 84l24 17 46-50 38 42 22-14 52 52 44-14 34 12 44-38 50 36v60H0z" fill="#C9727A" />
        <Path d="m116 51-19 21 13-4 7 11 8-12 12 7zM350 91l-15 13 11-2 5 7 6-8 10 2z" fill="#FBE9DC" />
        <Path d="M0 146l62-24 56 18 50-14 72 24 70-16 90 16v40H0z" fill="#993F5C" />
        <Rect y={164} width={400} height={96} fill="#C9795A" />
        {ROWS.map((row) => (
          <Path key={row} d={`M${196 + row * 28} 164h11L${226 + row * 92} 260h-52z`} fill="#4D1230" />
        ))}
        {[48, 60, 73, 322, 334].map((x, index) => (
          <Path
            key={x}
            d={`M${x} 166c-8-8-6-28 0-${40 + (index % 3) * 6}c6 16 8 ${32 + (index % 3) * 6} 0 ${40 + (index % 3) * 6}z`}
            fill="#3A0E25"
          />
        ))}
      </Svg>
    </View>
  );
}
