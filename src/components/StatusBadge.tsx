import { StyleSheet, View } from 'react-native';

import { STOCK_STATUS_LABELS } from '@/domain/labels';
import type { StockStatus } from '@/domain/model';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radius,
  spacing,
  type ColorName,
} from '@/theme';

import { AppText } from './AppText';

const BADGE_COLORS: Record<StockStatus, { text: ColorName; fill: ColorName }> =
  {
    ok: { text: 'text', fill: 'neutralTint' },
    soon: { text: 'primary', fill: 'primaryTint' },
    expired: { text: 'danger', fill: 'dangerTint' },
    usedUp: { text: 'textMuted', fill: 'neutralTint' },
  };

export function StatusBadge({ status }: { status: StockStatus }) {
  const { text, fill } = BADGE_COLORS[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText
        variant="small"
        color={text}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {STOCK_STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});
