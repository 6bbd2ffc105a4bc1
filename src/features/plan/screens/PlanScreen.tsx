import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { countEntries } from '@/domain/shoppingList';

import { ForecastCard } from '../chart/ForecastCard';
import { MissingDataBanner } from '../components/MissingDataBanner';
import { NoSquadState } from '../components/NoSquadState';
import { NoStockCard } from '../components/NoStockCard';
import { ShareButton } from '../components/ShareButton';
import { ShoppingListSection } from '../components/ShoppingListSection';
import { TargetMetCard } from '../components/TargetMetCard';
import { TargetPicker } from '../components/TargetPicker';
import { UnusedItemSection } from '../components/UnusedItemSection';
import { UsableDaysSection } from '../components/UsableDaysSection';
import { usePlan } from '../hooks/usePlan';

export function PlanScreen() {
  const { targetDays, outlook, shoppingList, itemsMissingData } = usePlan();
  const header = (
    <ScreenHeader
      title="Plan"
      left={<BackButton />}
      right={<ShareButton list={shoppingList} />}
    />
  );

  if (outlook === null) {
    return (
      <ScrollScreen header={header}>
        <NoSquadState />
        {countEntries(shoppingList) > 0 && (
          <ShoppingListSection list={shoppingList} />
        )}
      </ScrollScreen>
    );
  }

  const hasStock =
    outlook.food.usableAmount > 0 || outlook.water.usableAmount > 0;
  return (
    <ScrollScreen header={header}>
      <TargetPicker targetDays={targetDays} />
      {shoppingList.purchases.length === 0 && (
        <TargetMetCard targetDays={targetDays} />
      )}
      {hasStock ? (
        <ForecastCard outlook={outlook} targetDays={targetDays} />
      ) : (
        <NoStockCard />
      )}
      <MissingDataBanner items={itemsMissingData} />
      <ShoppingListSection list={shoppingList} />
      {hasStock && <UsableDaysSection outlook={outlook} />}
      <UnusedItemSection
        title="Food that would expire unused"
        unusedItems={outlook.food.unusedItems}
      />
      <UnusedItemSection
        title="Water that would expire unused"
        unusedItems={outlook.water.unusedItems}
      />
    </ScrollScreen>
  );
}
