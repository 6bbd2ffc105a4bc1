import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { useOpenGuide } from '../hooks/useOpenGuide';

const SHORTCUTS: { guideId: string; label: string; icon: IconName }[] = [
  { guideId: 'cpr-adult', label: 'CPR', icon: 'heart' },
  { guideId: 'bleeding', label: 'Bleeding', icon: 'water' },
  { guideId: 'choking', label: 'Choking', icon: 'alert-circle' },
];

export function UrgentShortcuts() {
  const openGuide = useOpenGuide();
  return (
    <View>
      <SectionHeader title="Right now" />
      <View style={styles.row}>
        {SHORTCUTS.map(({ guideId, label, icon }) => (
          <Touchable
            key={guideId}
            aria-label={label}
            onPress={() => openGuide(guideId)}
            style={styles.tile}
          >
            <Icon name={icon} size={26} color="primary" />
            <AppText
              variant="section"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    borderRadius: radius.card,
  },
});
