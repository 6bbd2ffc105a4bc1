import { guides } from '@/assets/guides';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { searchGuides } from '@/domain/guideSearch';

import { GuideSection } from './GuideSection';
import { UrgentShortcuts } from './UrgentShortcuts';

interface GuideSearchResultsProps {
  query: string;
  onClear(): void;
}

export function GuideSearchResults({
  query,
  onClear,
}: GuideSearchResultsProps) {
  const results = searchGuides(guides, query);
  if (results.length > 0) {
    return <GuideSection title="Results" guides={results} />;
  }
  return (
    <>
      <EmptyState
        icon="search-outline"
        title="No guide found"
        message="Try one simple word, such as “cut” or “cold”. If someone is in danger, call emergency services."
      >
        <Button label="Show all guides" variant="secondary" onPress={onClear} />
      </EmptyState>
      <UrgentShortcuts />
    </>
  );
}
