import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RATE_TABLE } from '@/domain/dailyNeed';
import { formatKcal, formatTenths } from '@/domain/formatting';
import { MEMBER_TYPE_LABELS } from '@/domain/labels';
import { MAX_MEMBERS_PER_TYPE } from '@/domain/limits';
import type { MemberType } from '@/domain/model';

import { AppText } from './AppText';
import { MEMBER_TYPE_ICONS } from './iconNames';
import { ListRow } from './ListRow';
import { Stepper } from './Stepper';

/** Below this row width at font scale 1, the icon would force the title to wrap. */
const MIN_WIDTH_WITH_ICON = 300;

interface MemberCounterProps {
  type: MemberType;
  count: number;
  onStep(delta: 1 | -1): void;
  showsRate?: boolean;
}

export function MemberCounter({
  type,
  count,
  onStep,
  showsRate = true,
}: MemberCounterProps) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const typeLabel = MEMBER_TYPE_LABELS[type];
  const { dailyKcal, dailyLitres } = RATE_TABLE[type];

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ListRow
        icon={
          width / fontScale >= MIN_WIDTH_WITH_ICON
            ? MEMBER_TYPE_ICONS[type]
            : undefined
        }
        title={typeLabel}
        subtitle={
          showsRate
            ? `${formatKcal(dailyKcal)} · ${formatTenths(dailyLitres)}\u00A0L`
            : undefined
        }
        control={
          <View style={styles.control}>
            <Stepper
              decrementLabel={`Remove ${typeLabel.toLowerCase()}`}
              incrementLabel={`Add ${typeLabel.toLowerCase()}`}
              canDecrement={count > 0}
              canIncrement={count < MAX_MEMBERS_PER_TYPE}
              onStep={onStep}
            >
              <AppText
                variant="figure"
                align="center"
                aria-label={`${typeLabel}: ${count}`}
                aria-live="polite"
                style={styles.count}
              >
                {count}
              </AppText>
            </Stepper>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingVertical: 9, paddingRight: 2 },
  count: { minWidth: 24 },
});
