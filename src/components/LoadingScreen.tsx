import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { AppMark } from './AppMark';

/** Continues the native launch screen until the stored data is read. */
export function LoadingScreen() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.screen}
    >
      <AppMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
