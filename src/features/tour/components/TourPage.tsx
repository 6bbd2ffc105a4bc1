import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CONTROL_MAX_FONT_SCALE, sizes, spacing } from '@/theme';

import type { TourCard } from '../tourCards';

/** Every demo gets this height, so that the frame and the title stay in position between cards. */
const DEMO_MIN_HEIGHT = 304;
/** Below this page height, the text fits only without its overline and margins. */
const COMPACT_PAGE_HEIGHT = 500;

interface TourPageProps {
  card: TourCard;
  isActive: boolean;
}

export function TourPage({ card, isActive }: TourPageProps) {
  const { featureName, title, description, hint, Demo } = card;
  const [isCompact, setIsCompact] = useState(false);

  return (
    <View
      aria-hidden={!isActive}
      onLayout={event =>
        setIsCompact(event.nativeEvent.layout.height < COMPACT_PAGE_HEIGHT)
      }
      style={styles.page}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Card isAccented style={styles.card}>
          <View style={styles.demo}>
            <Demo isActive={isActive} />
          </View>
          <AppText
            variant="caption"
            color="primary"
            align="center"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {hint}
          </AppText>
        </Card>
        <View style={isCompact ? styles.compactText : styles.text}>
          {!isCompact && (
            <AppText variant="overline" color="textMuted" align="center">
              {featureName}
            </AppText>
          )}
          <AppText
            role="heading"
            variant="heading"
            color="primary"
            align="center"
          >
            {title}
          </AppText>
          <AppText align="center">{description}</AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: sizes.gutter,
  },
  card: {
    minHeight: DEMO_MIN_HEIGHT,
    gap: spacing.md,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  demo: { flexGrow: 1, gap: spacing.md },
  text: {
    alignSelf: 'center',
    maxWidth: 310,
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  compactText: { gap: spacing.xs, paddingTop: spacing.md },
});
