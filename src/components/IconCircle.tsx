import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme';

import { Icon, type IconName } from './Icon';

export type Tone = 'primary' | 'danger';

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({
  name,
  size = 40,
  tone = 'primary',
}: IconCircleProps) {
  const backgroundColor = colors[`${tone}Tint`];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
