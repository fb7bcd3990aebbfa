import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '../theme/tokens.ts';

const { brand, inverse, navy } = PALETTES.light;

/** The drawing of `assets/mark.svg`: a receipt with a tick. */
export function Mark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width={64} height={64} rx={15} fill={brand} />
        <Path
          fill={inverse}
          d="M21 12h22a4 4 0 0 1 4 4v36l-5-3.5-5 3.5-5-3.5-5 3.5-5-3.5-5 3.5V16a4 4 0 0 1 4-4z"
        />
        <Path stroke={navy} strokeWidth={2.5} d="M24 20h16" />
        <Path stroke={brand} strokeWidth={4.5} d="m24.5 34 5.5 5.5 10-11" />
      </Svg>
    </View>
  );
}
