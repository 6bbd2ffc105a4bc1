import { StyleSheet, View } from 'react-native';

import { CHARGING_STATE_LABELS, isBatteryLow } from '@/domain/battery';
import {
  COORDINATE_FORMAT_LABELS,
  describeCoordinates,
} from '@/domain/coordinates';
import type { CoordinateFormat } from '@/domain/model';
import { formatFixTime } from '@/domain/positionText';
import { useBattery } from '@/hooks/useBattery';
import {
  type Position,
  useCoordinateFormat,
  usePosition,
} from '@/hooks/usePosition';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { BatteryFigure } from './BatteryFigure';
import { CoordinateButton } from './CoordinateButton';
import { FixAge } from './FixAge';
import { FixDetails } from './FixDetails';
import { type NoticeKind, PositionNotice } from './PositionNotice';

function buildHeading(
  { status, fix }: Position,
  format: CoordinateFormat,
): string {
  if (fix === null) {
    return 'Position';
  }
  const shownFormat = describeCoordinates(fix, format).format;
  const subject =
    shownFormat === 'decimal'
      ? 'Position'
      : COORDINATE_FORMAT_LABELS[shownFormat];
  if (status === 'live') {
    return `${subject} · Fix ${formatFixTime(fix)}`;
  }
  return status === 'acquiring' ? `${subject} · Updating…` : subject;
}

function listNotices({ status, fix, isApproximate }: Position): NoticeKind[] {
  // With an old fix on show, the heading alone says that a new one is coming.
  const isQuiet = status === 'live' || (status === 'acquiring' && fix !== null);
  const notices: NoticeKind[] = isQuiet ? [] : [status];
  return isApproximate ? [...notices, 'approximate'] : notices;
}

/** The position and the battery. It alone re-renders when either changes. */
export function PositionCard() {
  const position = usePosition();
  const format = useCoordinateFormat();
  const { hasRead, reading } = useBattery();
  const { fix, refreshedAt } = position;
  const isLive = position.status === 'live';
  const chargingLabel = reading && CHARGING_STATE_LABELS[reading.chargingState];

  return (
    <Card testID="position-card" style={styles.card}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.heading}
        >
          {buildHeading(position, format)}
        </AppText>
        {fix === null && chargingLabel && (
          <AppText
            aria-hidden
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1}
          >
            {chargingLabel}
          </AppText>
        )}
        {hasRead && <BatteryFigure reading={reading} />}
      </View>
      {isBatteryLow(reading) && (
        <AppText variant="caption" color="danger">
          Battery low. Close SOS when you don't need it.
        </AppText>
      )}
      {fix && (
        <>
          {!isLive && <FixAge fix={fix} now={refreshedAt} />}
          <CoordinateButton fix={fix} isLive={isLive} />
          <FixDetails fix={fix} chargingLabel={chargingLabel} />
        </>
      )}
      {listNotices(position).map(kind => (
        <PositionNotice key={kind} kind={kind} hasDivider={fix !== null} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that it stays legible over the SOS screen's flash.
  card: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 28,
  },
  heading: { flex: 1, fontVariant: ['tabular-nums'] },
});
