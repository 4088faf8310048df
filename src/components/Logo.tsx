import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { logoColors } from '../theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      strokeWidth={7}
      strokeLinecap="round"
    >
      <Rect width={64} height={64} rx={16} fill={logoColors.tile} />
      <Path d="M14 22l8 21" stroke={logoColors.first} />
      <Path d="M29 22l8 21" stroke={logoColors.second} />
      <Path d="M44 22l4 10" stroke={logoColors.third} />
    </Svg>
  );
}
