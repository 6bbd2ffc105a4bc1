import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_MAX_FONT_SCALE, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle, type Tone } from './IconCircle';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  | 'role'
  | 'aria-checked'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'testID'
> {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Shown inside the pressable area. Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  /** A separate control after the pressable area. */
  control?: ReactNode;
  onPress?(): void;
  /** Defaults to the title and a string subtitle. */
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  trailing,
  control,
  onPress,
  label,
  ...touchableProps
}: ListRowProps) {
  const chevron = onPress && (
    <Icon name="chevron-forward" size={18} color="textMuted" />
  );
  const contentStyle = [
    styles.content,
    control !== undefined && styles.contentBeforeControl,
  ];
  const content = (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText
          variant="title"
          color={tone === 'danger' ? 'danger' : 'text'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={
            label ??
            (typeof subtitle === 'string' ? `${title}, ${subtitle}` : title)
          }
          {...touchableProps}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control !== undefined && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  contentBeforeControl: { paddingRight: spacing.xs },
  text: { flex: 1 },
  control: { paddingRight: spacing.sm },
});
