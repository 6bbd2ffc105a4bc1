import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function NoSquadState() {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title="Who is the plan for?"
      message="Add squad members to set a target and see how much food and water to buy."
    >
      <Button
        label="Go to Squad"
        onPress={() => navigation.popTo('Tabs', { screen: 'Squad' })}
      />
    </EmptyState>
  );
}
