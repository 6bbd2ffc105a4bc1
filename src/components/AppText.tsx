import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  colors,
  getMaxFontScale,
  typography,
  type ColorName,
  type TextVariant,
} from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      // Unlike View, the native Text ignores aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
