import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DaysFigure } from '@/components/DaysFigure';
import { LinkButton } from '@/components/LinkButton';
import { StatRow } from '@/components/StatRow';
import { SupplyBar } from '@/components/SupplyBar';
import { formatNumber, formatTenths } from '@/domain/formatting';
import { useAppState } from '@/hooks/useAppStore';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { colors, spacing } from '@/theme';

import { SurvivalNotes } from './SurvivalNotes';
import { useSurvivalFigures, type SurvivalFigures } from './useSurvivalFigures';

export function SurvivalCard() {
  const navigation = useRootNavigation();
  const targetDays = useAppState(state => state.settings.targetDays);
  const figures = useSurvivalFigures(targetDays);

  return (
    <Card isAccented style={styles.card}>
      <View>
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant="overline"
            color="textMuted"
            style={styles.title}
          >
            Supplies last
          </AppText>
          <LinkButton
            label="Plan"
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Plan')}
          />
        </View>
        <DaysFigure dayCount={figures?.estimate.survivalDays ?? null} />
        {figures ? (
          <SurvivalNotes figures={figures} targetDays={targetDays} />
        ) : (
          <AppText>Add squad members to estimate duration</AppText>
        )}
      </View>
      {!figures && (
        <Button
          label="Go to Squad"
          onPress={() => navigation.navigate('Tabs', { screen: 'Squad' })}
        />
      )}
      <SupplyBar
        category="food"
        dayCount={figures?.estimate.foodDays ?? null}
        targetDays={targetDays}
      />
      <SupplyBar
        category="water"
        dayCount={figures?.estimate.waterDays ?? null}
        targetDays={targetDays}
      />
      {figures && <NeedStats figures={figures} />}
    </Card>
  );
}

function NeedStats({
  figures: { memberCount, need },
}: {
  figures: SurvivalFigures;
}) {
  return (
    <View style={styles.stats}>
      <StatRow
        stats={[
          {
            value: formatNumber(memberCount),
            label: memberCount === 1 ? 'person' : 'people',
          },
          { value: formatNumber(need.dailyKcal), label: 'kcal / day' },
          { value: formatTenths(need.dailyLitres), label: 'L / day' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading takes its top padding from the link's touch target.
  card: { gap: spacing.md, paddingTop: 0 },
  // The heading overlaps the figure's empty ascent, and stays on top for touches.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.md,
    zIndex: 1,
  },
  title: { flex: 1 },
  stats: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
