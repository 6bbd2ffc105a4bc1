import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/domain/formatting';

export function TargetMetCard({ targetDays }: { targetDays: number }) {
  return (
    <ListCard>
      <ListRow
        icon="shield-checkmark-outline"
        title="Target met"
        subtitle={`Food and water cover ${formatCount(targetDays, 'day')}`}
      />
    </ListCard>
  );
}
