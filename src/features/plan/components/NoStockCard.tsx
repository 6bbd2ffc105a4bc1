import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function NoStockCard() {
  const navigation = useRootNavigation();
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="trending-down-outline"
        title="Nothing to forecast"
        message="Add the food and water you have, or start with the shopping list below."
      >
        <Button
          label="Add supplies"
          icon="add"
          onPress={() => navigation.navigate('ItemEditor')}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
