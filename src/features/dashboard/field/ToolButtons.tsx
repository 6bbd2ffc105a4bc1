import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';

import { ToolTile } from './ToolTile';
import { usePositionTools } from './usePositionTools';

export function ToolButtons() {
  const navigation = useRootNavigation();
  const { openMaps, copyCoordinates } = usePositionTools();
  return (
    <View style={styles.row}>
      <ToolTile
        isPrimary
        icon="flashlight"
        label="SOS"
        hint="Starts flashing and vibrating at once"
        onPress={() => navigation.navigate('Sos')}
      />
      <ToolTile icon="map-outline" label="Open Maps" onPress={openMaps} />
      <ToolTile
        icon="copy-outline"
        label="Copy Coordinates"
        onPress={copyCoordinates}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
