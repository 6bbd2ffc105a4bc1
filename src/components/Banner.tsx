import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import type { Tone } from './IconCircle';
import { LinkButton } from './LinkButton';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  dismissal?: { label: string; onPress(): void };
}

export function Banner({
  icon,
  message,
  tone = 'primary',
  action,
  dismissal,
}: BannerProps) {
  return (
    <View
      style={[
        styles.banner,
        tone === 'danger' && styles.danger,
        dismissal && styles.dismissible,
      ]}
    >
      <Icon name={icon} size={20} color={tone} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <LinkButton {...action} />}
      {dismissal && (
        <IconButton icon="close" size={18} color="textMuted" {...dismissal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  danger: {
    borderColor: colors.borderDanger,
    backgroundColor: colors.dangerTint,
  },
  dismissible: { paddingRight: 0 },
  message: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
});
