import { CATEGORY_ICONS } from '@/components/iconNames';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import type { Outlook } from '@/domain/forecastOutlook';
import { SUPPLIES } from '@/domain/forecastStock';

import { describeUsableDays } from '../planText';

export function UsableDaysSection({ outlook }: { outlook: Outlook }) {
  return (
    <ListSection title="If it started today" detail="Earliest expiry first">
      {SUPPLIES.map(supply => (
        <ListRow
          key={supply}
          icon={CATEGORY_ICONS[supply]}
          {...describeUsableDays(supply, outlook[supply])}
        />
      ))}
    </ListSection>
  );
}
