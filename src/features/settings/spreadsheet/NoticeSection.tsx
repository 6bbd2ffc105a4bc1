import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import type { NoticeGroup } from '@/domain/csv/importPlan';
import type { NoticeKind } from '@/domain/csv/types';

import { describeNotice, NOTICE_TEXTS } from './noticeText';

/** These lose a value or distort the survival estimate. */
const WARNING_KINDS: readonly NoticeKind[] = [
  'absorbedRows',
  'damagedBarcode',
  'volumeConflict',
];

export function NoticeSection({ groups }: { groups: readonly NoticeGroup[] }) {
  if (groups.length === 0) {
    return null;
  }
  const warnings = groups.filter(group => WARNING_KINDS.includes(group.kind));
  const others = groups.filter(group => !warnings.includes(group));

  return (
    <ListSection title="Worth a look">
      {[...warnings, ...others].map(group => {
        const isWarning = warnings.includes(group);
        return (
          <ListRow
            key={group.kind}
            icon={isWarning ? 'warning-outline' : 'information-outline'}
            tone={isWarning ? 'danger' : 'primary'}
            title={NOTICE_TEXTS[group.kind].title}
            subtitle={describeNotice(group)}
          />
        );
      })}
    </ListSection>
  );
}
