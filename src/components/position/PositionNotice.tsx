import { StyleSheet, View } from 'react-native';

import type { PositionStatus } from '@/domain/position';
import { useSensors } from '@/hooks/SensorProvider';
import { useServices } from '@/hooks/useAppStore';
import { colors, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';

export type NoticeKind = Exclude<PositionStatus, 'live'> | 'approximate';

interface PositionNoticeProps {
  kind: NoticeKind;
  hasDivider: boolean;
}

interface Notice {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

function useNotice(kind: NoticeKind): Notice {
  const { linking } = useServices();
  const { position } = useSensors();
  const notices: Record<NoticeKind, Notice> = {
    notAsked: {
      icon: 'location-outline',
      title: 'See where you are',
      hint: 'GPS needs no network, and your position stays on this phone.',
      action: { label: 'Allow location', onPress: position.requestPermission },
    },
    denied: {
      icon: 'location-outline',
      title: 'Location off — enable in settings',
      action: { label: 'Open settings', onPress: linking.openSettings },
    },
    switchedOff: {
      icon: 'location-outline',
      title: 'Location is switched off',
      action: {
        label: 'Open location settings',
        onPress: linking.openLocationSettings,
      },
    },
    acquiring: {
      icon: 'locate-outline',
      title: 'Finding your position…',
      hint: 'This works best outdoors.',
    },
    searching: {
      icon: 'locate-outline',
      title: 'Searching…',
      hint: 'Move under open sky. With no network this can take a few minutes.',
    },
    approximate: {
      icon: 'radio-outline',
      title: 'Approximate location only',
      hint: 'This can be kilometres out. Rescuers need precise location.',
      action: {
        label: 'Turn on precise location',
        onPress: linking.openSettings,
      },
    },
  };
  return notices[kind];
}

/** Says why there is no precise, live position, and offers the remedy. */
export function PositionNotice({ kind, hasDivider }: PositionNoticeProps) {
  const { icon, title, hint, action } = useNotice(kind);
  return (
    <View style={[styles.notice, hasDivider && styles.divider]}>
      <View style={styles.row}>
        <IconCircle name={icon} />
        {/* A collapsed view has no native node to be the live region. */}
        <View collapsable={false} aria-live="polite" style={styles.text}>
          <AppText variant="title">{title}</AppText>
          {hint && (
            <AppText variant="caption" color="textMuted">
              {hint}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, paddingTop: spacing.xs },
  divider: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
