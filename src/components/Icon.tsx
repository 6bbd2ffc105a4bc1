import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

import { colors, type ColorName } from '@/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
