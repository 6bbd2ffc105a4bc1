import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { sizes, spacing } from '@/theme';

import type { TourCard } from '../tourCards';

interface TourPageProps {
  card: TourCard;
  isActive: boolean;
}

export function TourPage({
  card: { featureName, title, description, hint, Demo },
  isActive,
}: TourPageProps) {
  return (
    <View aria-hidden={!isActive} style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Card isAccented style={styles.demo}>
          <Demo isActive={isActive} />
          <AppText
            variant="caption"
            color="primary"
            align="center"
            maxFontSizeMultiplier={1.6}
          >
            {hint}
          </AppText>
        </Card>
        <View style={styles.text}>
          <AppText variant="overline" color="textMuted" align="center">
            {featureName}
          </AppText>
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
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
  demo: { gap: spacing.md, paddingBottom: spacing.md, overflow: 'hidden' },
  text: { gap: spacing.xs },
});
