import type { Supply } from '@/domain/forecastStock';
import type { ColorName } from '@/theme';

export const SERIES_COLORS: Record<Supply | 'target', ColorName> = {
  food: 'text',
  water: 'primary',
  target: 'textMuted',
};
