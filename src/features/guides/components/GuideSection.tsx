import { GuideRow } from '@/components/GuideRow';
import { ListSection } from '@/components/ListSection';
import { formatCount } from '@/domain/formatting';
import type { Guide } from '@/domain/guide';

import { useOpenGuide } from '../hooks/useOpenGuide';

interface GuideSectionProps {
  title: string;
  guides: readonly Guide[];
}

export function GuideSection({ title, guides }: GuideSectionProps) {
  const openGuide = useOpenGuide();
  return (
    <ListSection title={title} detail={formatCount(guides.length, 'guide')}>
      {guides.map(guide => (
        <GuideRow
          key={guide.id}
          guide={guide}
          onPress={() => openGuide(guide.id)}
        />
      ))}
    </ListSection>
  );
}
