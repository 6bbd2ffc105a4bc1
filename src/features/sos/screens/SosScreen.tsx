import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PositionCard } from '@/components/position/PositionCard';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTorchPermission } from '@/hooks/useTorchPermission';
import { colors, radius, sizes, spacing } from '@/theme';

import { FlashlightButton } from '../components/FlashlightButton';
import { ScreenFlash } from '../components/ScreenFlash';
import { SignalPanel } from '../components/SignalPanel';
import { SignalTorch } from '../components/SignalTorch';
import { StopButton } from '../components/StopButton';
import { useSosSignal } from '../hooks/useSosSignal';

const MAX_COMPACT_HEIGHT = 700;

/** Needs neither loaded data nor working storage. */
export function SosScreen() {
  const navigation = useRootNavigation();
  const signal = useSosSignal();
  const isVisible = useIsScreenVisible();
  const { hasTorch, ...torchPermission } = useTorchPermission();
  const canUseTorch =
    hasTorch !== false && torchPermission.permission === 'granted';
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };

  return (
    <View style={styles.screen}>
      {canUseTorch && isVisible && <SignalTorch signal={signal} />}
      <ScreenFlash signal={signal} />
      <View style={[styles.content, safeArea]}>
        <SignalPanel
          signal={signal}
          canUseTorch={canUseTorch}
          isCompact={isCompact}
        />
        <StopButton onPress={navigation.goBack} />
        {hasTorch && !canUseTorch && <FlashlightButton {...torchPermission} />}
        <ScrollView alwaysBounceVertical={false} style={styles.position}>
          <PositionCard />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  // Only the card scrolls, so that Stop is always on screen.
  position: { flexGrow: 0, borderRadius: radius.card },
});
