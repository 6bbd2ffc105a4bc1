import { addDaysToDate } from '@/domain/isoDate';
import {
  DEFAULT_SETTINGS,
  type IsoDate,
  type ItemDraft,
  type MemberType,
  type SquadMember,
} from '@/domain/model';
import type { SupplyTotals } from '@/domain/survivalEstimate';

export const EXAMPLE_MEMBER_TYPES = [
  'adultMale',
  'child',
] as const satisfies MemberType[];

export type MemberCounts = Record<
  (typeof EXAMPLE_MEMBER_TYPES)[number],
  number
>;

export const EXAMPLE_COUNTS: MemberCounts = { adultMale: 1, child: 2 };

/** Water runs out first, until one step of the Dashboard demo adds more. */
export const EXAMPLE_TOTALS: SupplyTotals = { kcal: 84_000, litres: 81 };

export function createExampleMembers(
  counts: MemberCounts = EXAMPLE_COUNTS,
): Pick<SquadMember, 'type'>[] {
  return EXAMPLE_MEMBER_TYPES.flatMap(type =>
    Array.from({ length: counts[type] }, () => ({ type })),
  );
}

/** One item for each badge: Expired, Soon and OK. */
export function createExampleItems(today: IsoDate): ItemDraft[] {
  const foods = [
    {
      name: 'Crackers',
      quantity: 3,
      unit: 'boxes',
      kcalPerUnit: 900,
      remainingDays: -7,
    },
    {
      name: 'Beef stew',
      quantity: 12,
      unit: 'cans',
      kcalPerUnit: 600,
      remainingDays: 9,
    },
    {
      name: 'Rice',
      quantity: 20,
      unit: 'kg',
      kcalPerUnit: 3650,
      remainingDays: 700,
    },
  ];
  return foods.map(({ remainingDays, ...fields }) => ({
    ...fields,
    category: 'food',
    expiryDate: addDaysToDate(today, remainingDays),
    reminderDays: DEFAULT_SETTINGS.defaultReminderDays,
    litresPerUnit: null,
    barcode: null,
    storageLocation: null,
    notes: '',
  }));
}
