import type { Guide } from '@/domain/guide';

import { ListRow } from './ListRow';

interface GuideRowProps {
  guide: Guide;
  onPress(guide: Guide): void;
}

/** A row for a ListCard or a ListSection. */
export function GuideRow({ guide, onPress }: GuideRowProps) {
  return (
    <ListRow
      title={guide.title}
      subtitle={guide.summary}
      icon={guide.icon}
      onPress={() => onPress(guide)}
    />
  );
}
