import { StyleSheet } from 'react-native';

import {
  COORDINATE_FORMAT_LABELS,
  describeCoordinates,
  getNextCoordinateFormat,
} from '@/domain/coordinates';
import type { LocationFix } from '@/domain/model';
import { useSensors } from '@/hooks/SensorProvider';
import { useCoordinateFormat } from '@/hooks/usePosition';
import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { reportSaveFailure } from '../toast';
import { Touchable } from '../Touchable';

interface CoordinateButtonProps {
  fix: LocationFix;
  isLive: boolean;
}

/** The coordinates of `fix`. A tap switches to the next format. */
export function CoordinateButton({ fix, isLive }: CoordinateButtonProps) {
  const { position } = useSensors();
  const format = useCoordinateFormat();
  const nextFormat = getNextCoordinateFormat(format);
  const { text, format: shownFormat } = describeCoordinates(fix, format);

  return (
    <>
      <Touchable
        aria-label={`Coordinates, ${COORDINATE_FORMAT_LABELS[shownFormat]}: ${text}`}
        accessibilityHint={`Switches to ${COORDINATE_FORMAT_LABELS[nextFormat]}`}
        onPress={() =>
          position.selectFormat(nextFormat).catch(reportSaveFailure)
        }
        style={styles.button}
      >
        <AppText
          variant="monoLarge"
          color={isLive ? 'primary' : 'textMuted'}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="swap-horizontal" size={18} color="textMuted" />
      </Touchable>
      {shownFormat !== format && (
        <AppText variant="caption" color="textMuted">
          {COORDINATE_FORMAT_LABELS[format]} does not reach this close to the
          pole, so this is decimal.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the 48 pt target without spreading the card.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm, letterSpacing: -0.4 },
});
