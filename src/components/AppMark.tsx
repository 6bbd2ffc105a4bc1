import Svg, { Path } from 'react-native-svg';

import { appMark, colors } from '@/theme';

export function AppMark({ size = 26 }: { size?: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${appMark.gridSize} ${appMark.gridSize}`}
      strokeWidth={appMark.strokeWidth}
      strokeLinecap="round"
    >
      <Path d={appMark.tallyPath} stroke={colors.primary} />
      <Path d={appMark.crossPath} stroke={colors.text} />
    </Svg>
  );
}
