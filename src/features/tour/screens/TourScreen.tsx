import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useAppStore';
import { sizes, spacing } from '@/theme';

import { PageDots } from '../components/PageDots';
import { TourHeader } from '../components/TourHeader';
import { TourPage } from '../components/TourPage';
import { useFinishTour } from '../hooks/useFinishTour';
import { TOUR_CARDS } from '../tourCards';

export function TourScreen() {
  const { Pager, lifecycle } = useServices();
  const finishTour = useFinishTour();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === TOUR_CARDS.length - 1;

  useFocusEffect(
    useCallback(
      () =>
        pageIndex > 0
          ? lifecycle.interceptBack(() => setPageIndex(pageIndex - 1))
          : undefined,
      [lifecycle, pageIndex],
    ),
  );

  return (
    <Screen header={<TourHeader onSkip={finishTour} />}>
      <Pager pageIndex={pageIndex} onPageSelected={setPageIndex}>
        {TOUR_CARDS.map((card, index) => (
          <TourPage
            key={card.featureName}
            card={card}
            isActive={index === pageIndex}
          />
        ))}
      </Pager>
      <View style={styles.footer}>
        <PageDots pageCount={TOUR_CARDS.length} pageIndex={pageIndex} />
        <Button
          label={isLastPage ? 'Done' : 'Next'}
          onPress={isLastPage ? finishTour : () => setPageIndex(pageIndex + 1)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
});
