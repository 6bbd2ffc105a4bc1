import fc from 'fast-check';

import {
  createFoodItem,
  createItem,
  createSquad,
  createWaterItem,
} from '../../test/factories';
import { calculateDailyNeed } from './dailyNeed';
import { calculateUsableDays, calculateUsableTotals } from './forecast';
import { buildOutlook } from './forecastOutlook';
import { SUPPLIES, type Supply } from './forecastStock';
import { addDaysToDate } from './isoDate';
import { MAX_TARGET_DAYS } from './limits';
import { MEMBER_TYPES, type Item, type SquadMember } from './model';
import { listPurchases } from './shoppingList';
import { calculateShortfall } from './shortfall';
import {
  calculateSurvivalEstimate,
  type SupplyTotals,
} from './survivalEstimate';

const TODAY = '2027-03-10';
const PARAMETERS = { seed: 20270310, numRuns: 500 };
const DAYS_KEYS = { food: 'foodDays', water: 'waterDays' } as const;

const squadArbitrary = fc
  .array(fc.constantFrom(...MEMBER_TYPES), { minLength: 1, maxLength: 6 })
  .map(types => createSquad(...types));

// Most dates are near, where expiry limits consumption.
const expiryArbitrary = fc.option(
  fc
    .oneof(
      { weight: 3, arbitrary: fc.integer({ min: -3, max: 30 }) },
      { weight: 1, arbitrary: fc.integer({ min: 31, max: 450 }) },
    )
    .map(dayCount => addDaysToDate(TODAY, dayCount)),
);
const quantityArbitrary = fc.nat(400).map(tenths => tenths / 10);

const itemsArbitrary = fc.array(
  fc.oneof(
    fc
      .record({
        quantity: quantityArbitrary,
        kcalPerUnit: fc.option(fc.nat(4000)),
        expiryDate: expiryArbitrary,
      })
      .map(createFoodItem),
    fc
      .record({
        quantity: quantityArbitrary,
        litresPerUnit: fc.option(fc.nat(500).map(cl => cl / 100)),
        expiryDate: expiryArbitrary,
      })
      .map(createWaterItem),
  ),
  { maxLength: 20, size: 'max' },
);

const targetArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 90 }),
  fc.integer({ min: 1, max: MAX_TARGET_DAYS }),
);

const householdArbitrary = fc.record({
  members: squadArbitrary,
  items: itemsArbitrary,
  supply: fc.constantFrom(...SUPPLIES),
});

function getUsableDays(
  members: SquadMember[],
  items: Item[],
  supply: Supply,
  today: string = TODAY,
): number {
  return calculateUsableDays(members, items, today)![DAYS_KEYS[supply]];
}

function getEstimatedDays(
  members: SquadMember[],
  items: Item[],
  supply: Supply,
): number {
  return calculateSurvivalEstimate(members, items, TODAY)![DAYS_KEYS[supply]];
}

/** Consumes the stock one day at a time, in integer thousandths of a kcal or litre. */
function simulateDays(
  members: SquadMember[],
  items: Item[],
  supply: Supply,
): number {
  const { dailyKcal, dailyLitres } = calculateDailyNeed(members);
  const dailyAmount = Math.round(
    (supply === 'food' ? dailyKcal : dailyLitres) * 1000,
  );
  const lots = items
    .filter(item => item.category === supply)
    .map(item => ({
      lastDate: item.expiryDate ?? '9999-12-31',
      amount: Math.round(
        item.quantity * (item.kcalPerUnit ?? item.litresPerUnit ?? 0) * 1000,
      ),
    }))
    .sort((first, second) => first.lastDate.localeCompare(second.lastDate));

  for (let dayIndex = 0; ; dayIndex++) {
    const date = addDaysToDate(TODAY, dayIndex);
    let consumedAmount = 0;
    for (const lot of lots.filter(({ lastDate }) => lastDate >= date)) {
      const portion = Math.min(lot.amount, dailyAmount - consumedAmount);
      lot.amount -= portion;
      consumedAmount += portion;
    }
    if (consumedAmount < dailyAmount) {
      return (
        (dayIndex * 10 + Math.floor((consumedAmount * 10) / dailyAmount)) / 10
      );
    }
  }
}

function getShortfall(
  members: SquadMember[],
  items: Item[],
  targetDays: number,
): SupplyTotals {
  const need = calculateDailyNeed(members);
  return calculateShortfall(
    need,
    calculateUsableTotals(need, items, TODAY),
    targetDays,
  );
}

function createUndatedStock({ kcal, litres }: SupplyTotals): Item[] {
  return [
    createFoodItem({ quantity: kcal, kcalPerUnit: 1 }),
    createWaterItem({ quantity: litres, litresPerUnit: 1 }),
  ];
}

describe('usable days', () => {
  it('never exceed the estimate', () => {
    fc.assert(
      fc.property(householdArbitrary, ({ members, items, supply }) => {
        expect(getUsableDays(members, items, supply)).toBeLessThanOrEqual(
          getEstimatedDays(members, items, supply),
        );
      }),
      PARAMETERS,
    );
  });

  it('equal the estimate when no item has an expiry date', () => {
    fc.assert(
      fc.property(householdArbitrary, ({ members, items, supply }) => {
        const undatedItems = items.map(item => ({ ...item, expiryDate: null }));

        expect(getUsableDays(members, undatedItems, supply)).toBe(
          getEstimatedDays(members, undatedItems, supply),
        );
      }),
      PARAMETERS,
    );
  });

  it('agree with a day-by-day simulation', () => {
    fc.assert(
      fc.property(householdArbitrary, ({ members, items, supply }) => {
        expect(getUsableDays(members, items, supply)).toBe(
          simulateDays(members, items, supply),
        );
      }),
      PARAMETERS,
    );
  });

  it('equal the timeline on every start date', () => {
    fc.assert(
      fc.property(householdArbitrary, ({ members, items, supply }) => {
        const { timeline } = buildOutlook(members, items, TODAY)![supply];

        expect(timeline).toEqual(
          timeline.map((_, dayIndex) =>
            getUsableDays(
              members,
              items,
              supply,
              addDaysToDate(TODAY, dayIndex),
            ),
          ),
        );
      }),
      { ...PARAMETERS, numRuns: 60 },
    );
  });
});

describe('the shortfall', () => {
  it('reaches the target when added as non-expiring stock', () => {
    fc.assert(
      fc.property(
        householdArbitrary,
        targetArbitrary,
        ({ members, items, supply }, targetDays) => {
          const addedItems = createUndatedStock(
            getShortfall(members, items, targetDays),
          );

          expect(
            simulateDays(members, [...items, ...addedItems], supply),
          ).toBeGreaterThanOrEqual(targetDays);
        },
      ),
      PARAMETERS,
    );
  });

  it('misses the target when reduced by 1 kcal or 0.1 L', () => {
    fc.assert(
      fc.property(
        householdArbitrary,
        targetArbitrary,
        ({ members, items, supply }, targetDays) => {
          const { kcal, litres } = getShortfall(members, items, targetDays);
          fc.pre((supply === 'food' ? kcal : litres) > 0);
          const addedItems = createUndatedStock({
            kcal: kcal - 1,
            litres: litres - 0.1,
          });

          expect(
            simulateDays(members, [...items, ...addedItems], supply),
          ).toBeLessThan(targetDays);
        },
      ),
      PARAMETERS,
    );
  });

  it('is 0 exactly when usable days reach the target', () => {
    fc.assert(
      fc.property(
        householdArbitrary,
        targetArbitrary,
        ({ members, items, supply }, targetDays) => {
          const { kcal, litres } = getShortfall(members, items, targetDays);

          expect((supply === 'food' ? kcal : litres) === 0).toBe(
            getUsableDays(members, items, supply) >= targetDays,
          );
        },
      ),
      PARAMETERS,
    );
  });

  it('is 0 after the listed purchases are added', () => {
    fc.assert(
      fc.property(
        householdArbitrary,
        targetArbitrary,
        ({ members, items }, targetDays) => {
          const addedItems = listPurchases(
            getShortfall(members, items, targetDays),
          ).map(({ draft }) => createItem(draft));

          expect(
            getShortfall(members, [...items, ...addedItems], targetDays),
          ).toEqual({ kcal: 0, litres: 0 });
        },
      ),
      PARAMETERS,
    );
  });
});
