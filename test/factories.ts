import type { Item, MemberType, SquadMember } from '@/domain/model';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let nextId = 1;

export function createMember(
  overrides: Partial<SquadMember> = {},
): SquadMember {
  return {
    id: `member-${nextId++}`,
    type: 'adultMale',
    label: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createSquad(...types: MemberType[]): SquadMember[] {
  return types.map(type => createMember({ type }));
}

/** The squad that needs 7,700 kcal and 9.1 L a day. */
export function createFamilyOfFour(): SquadMember[] {
  return createSquad('adultMale', 'adultFemale', 'child', 'child');
}

export function createItem(overrides: Partial<Item> = {}): Item {
  return {
    id: `item-${nextId++}`,
    name: 'Bandages',
    category: 'medicine',
    quantity: 1,
    unit: 'pcs',
    kcalPerUnit: null,
    litresPerUnit: null,
    barcode: null,
    expiryDate: null,
    reminderDays: 30,
    storageLocation: null,
    notes: '',
    notificationIds: [],
    photoUris: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createFoodItem(overrides: Partial<Item> = {}): Item {
  return createItem({
    name: 'Rice',
    category: 'food',
    kcalPerUnit: 2000,
    ...overrides,
  });
}

export function createWaterItem(overrides: Partial<Item> = {}): Item {
  return createItem({
    name: 'Bottled water',
    category: 'water',
    unit: 'L',
    litresPerUnit: 1,
    ...overrides,
  });
}
