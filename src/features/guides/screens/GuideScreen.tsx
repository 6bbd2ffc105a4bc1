import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { guides } from '@/assets/guides';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { getGuide, GUIDE_GROUP_LABELS } from '@/domain/guide';
import { useServices } from '@/hooks/useAppStore';
import type { RootScreenProps } from '@/types/navigation';

import { GuideArticle } from '../components/GuideArticle';
import { MetronomeBar } from '../components/MetronomeBar';

export function GuideScreen({ route }: RootScreenProps<'Guide'>) {
  const guide = getGuide(guides, route.params.guideId);
  const { keepAwake } = useServices();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));

  return (
    <Screen
      header={
        <ScreenHeader
          title={GUIDE_GROUP_LABELS[guide.group]}
          left={<BackButton />}
        />
      }
      footer={guide.hasMetronome && <MetronomeBar />}
    >
      <GuideArticle guide={guide} />
    </Screen>
  );
}
