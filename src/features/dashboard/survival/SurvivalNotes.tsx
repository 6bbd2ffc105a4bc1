import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme';

import {
  describeExpiryLoss,
  describeLimitingSupply,
  describeShortfall,
} from './survivalText';
import type { SurvivalFigures } from './useSurvivalFigures';

/** Keeps the SOS button below the card on screen at large text sizes. */
const MAX_FONT_SCALE = 1.6;

interface SurvivalNotesProps {
  figures: SurvivalFigures;
  targetDays: number;
}

export function SurvivalNotes({
  figures: { estimate, usableDays, shortfall },
  targetDays,
}: SurvivalNotesProps) {
  const expiryLoss = describeExpiryLoss(estimate, usableDays, targetDays);
  return (
    <View style={styles.notes}>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`${describeLimitingSupply(estimate)} · ${describeShortfall(shortfall, targetDays)}`}
      </AppText>
      {expiryLoss !== null && (
        <View style={styles.warning}>
          <Icon name="hourglass-outline" size={14} color="primary" />
          <AppText
            variant="label"
            color="primary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.warningText}
          >
            {expiryLoss}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  warningText: { flex: 1 },
});
