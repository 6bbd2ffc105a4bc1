import type { Guide } from '@/domain/guide';

export const lost: Guide = {
  id: 'lost',
  group: 'survival',
  title: 'Lost and navigation',
  summary: 'Stop, think and stay put',
  icon: 'compass-outline',
  keywords: [
    'find north',
    'direction',
    'compass',
    'map',
    'navigate',
    'declination',
    'north star',
    'polaris',
    'southern cross',
    'shadow stick',
    'stranded',
    'hiking',
    'trail',
    'woods',
    'forest',
    'wilderness',
    'off route',
  ],
  sources: [],
  body: `
## Do this now

1. **Stop.** Think, look around you, and make a plan.
2. **Record your position.** The Dashboard shows your coordinates without a network.
3. **Stay where you are,** in most cases. Walking out is the last choice.

## Then, in this order

1. **Treat injuries.**
2. **Make a** [shelter](guide:shelter).
3. **Set up a** [signal](guide:signalling).
4. **Find and** [purify water](guide:water-purification).
5. **Light a** [fire](guide:fire).

## Find your direction

- **By the sun:** stand a stick upright and mark the tip of its shadow. Mark it again after 15 to 30 minutes. The first mark is west, and the second is east.
- **Northern sky:** Polaris, the North Star, shows north.
- **Southern sky:** follow the long axis of the Southern Cross out from its foot, about 4.5 times its length. South is on the horizon below that point.
- **From compass to map:** add the local declination to the compass bearing. A west declination is negative, so take it off.

## Before you set out

Tell someone your route and when you will be back.

## Do not

- Do not trust moss to show north.
- Do not assume that following a stream downhill is safe.
`,
};
