import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SearchField } from '@/components/SearchField';

import { GuideCatalogue } from '../components/GuideCatalogue';
import { GuideSearchResults } from '../components/GuideSearchResults';

/** Reads no stored data: the error screens open it too, as the GuideList route. */
export function GuidesScreen() {
  const isOutsideTabs = useRoute().name === 'GuideList';
  const [query, setQuery] = useState('');

  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Guides" left={isOutsideTabs && <BackButton />} />
      }
    >
      <SearchField
        label="Search guides"
        placeholder="Search: burn, water, cold…"
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <GuideCatalogue />
      ) : (
        <GuideSearchResults query={query} onClear={() => setQuery('')} />
      )}
    </ScrollScreen>
  );
}
