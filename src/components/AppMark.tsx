import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

export function AppMark({ size = 26 }: { size?: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      strokeWidth={2.4}
      strokeLinecap="round"
    >
      <Path d="M5.5 4v16M10 4v16M14.5 4v16M19 4v16" stroke={colors.primary} />
      <Path d="M2 16.5L22.5 7.5" stroke={colors.text} />
    </Svg>
  );
}
