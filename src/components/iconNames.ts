import type { Category, MemberType } from '@/domain/model';

import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'restaurant-outline',
  water: 'water-outline',
  medicine: 'medkit-outline',
  ammunition: 'disc-outline',
  fuel: 'flame-outline',
};

export const MEMBER_TYPE_ICONS: Record<MemberType, IconName> = {
  adultMale: 'man-outline',
  adultFemale: 'woman-outline',
  child: 'accessibility-outline',
  toddler: 'happy-outline',
};
