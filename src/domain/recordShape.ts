import { CATEGORIES, MEMBER_TYPES, type Item, type SquadMember } from './model';

// These guards check types only, which is fast enough for every start-up.
// The ranges are checked by validation.ts, where data enters.

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const KNOWN_CATEGORIES = new Set<unknown>(CATEGORIES);
const KNOWN_MEMBER_TYPES = new Set<unknown>(MEMBER_TYPES);

export function hasItemShape(value: unknown): value is Item {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    KNOWN_CATEGORIES.has(value.category) &&
    typeof value.quantity === 'number' &&
    typeof value.unit === 'string' &&
    (value.kcalPerUnit === null || typeof value.kcalPerUnit === 'number') &&
    (value.litresPerUnit === null || typeof value.litresPerUnit === 'number') &&
    (value.barcode === null || typeof value.barcode === 'string') &&
    (value.expiryDate === null || typeof value.expiryDate === 'string') &&
    typeof value.reminderDays === 'number' &&
    (value.storageLocation === null ||
      typeof value.storageLocation === 'string') &&
    typeof value.notes === 'string' &&
    Array.isArray(value.photoUris) &&
    typeof value.createdAt === 'string' &&
    typeof value.updatedAt === 'string'
  );
}

export function hasMemberShape(value: unknown): value is SquadMember {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    KNOWN_MEMBER_TYPES.has(value.type) &&
    (value.label === null || typeof value.label === 'string') &&
    typeof value.createdAt === 'string'
  );
}
