import { ScrollView, StyleSheet } from 'react-native';

import { AlertsOffBanner } from '@/components/AlertsOffBanner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { sizes, spacing } from '@/theme';

import { ADD_BUTTON_CLEARANCE } from './AddItemButton';

export function EmptyInventory() {
  const navigation = useRootNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AlertsOffBanner />
      <EmptyState
        icon="cube-outline"
        title="No supplies yet"
        message="Add food and water to see how many days your household can last."
      >
        <Button label="Add" onPress={() => navigation.navigate('ItemEditor')} />
        <Button
          variant="text"
          label="Import a spreadsheet"
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: ADD_BUTTON_CLEARANCE - spacing.xl,
  },
});
