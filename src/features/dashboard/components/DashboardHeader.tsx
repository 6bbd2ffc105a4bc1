import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/AppMark';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { HeaderBar } from '@/components/ScreenHeader';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme';

export function DashboardHeader() {
  const navigation = useRootNavigation();
  return (
    <HeaderBar>
      <View style={styles.brand}>
        <AppMark />
        <AppText
          role="heading"
          variant="subheading"
          color="primary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Stockdays
        </AppText>
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
});
