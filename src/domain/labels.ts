import type { Category, MemberType, StockStatus } from './model';

export const CATEGORY_LABELS: Record<Category, string> = {
  food: 'Food',
  water: 'Water',
  medicine: 'Medicine',
  ammunition: 'Ammunition',
  fuel: 'Fuel',
};

export const MEMBER_TYPE_LABELS: Record<MemberType, string> = {
  adultMale: 'Adult male',
  adultFemale: 'Adult female',
  child: 'Child',
  toddler: 'Toddler',
};

export const STOCK_STATUS_LABELS: Record<StockStatus, string> = {
  ok: 'OK',
  soon: 'Soon',
  expired: 'Expired',
  usedUp: 'Used up',
};

export const CHECK_DIGIT_HINT =
  'The last digit does not fit the others. Check for a typo.';
