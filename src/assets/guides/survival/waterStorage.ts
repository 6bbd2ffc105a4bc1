import type { Guide } from '@/domain/guide';

import { CDC } from '../issuingBodies';

export const waterStorage: Guide = {
  id: 'water-storage',
  group: 'survival',
  title: 'Water storage',
  summary: 'How much, and how to keep it',
  icon: 'cube-outline',
  keywords: [
    'store water',
    'storing water',
    'how much water',
    'water per day',
    'water supply',
    'no water',
    'water shortage',
    'containers',
    'barrel',
    'jerry can',
    'bottled water',
    'litres',
    'liters',
    'gallons',
    'water heater',
    'rationing',
    'drought',
  ],
  sources: [CDC],
  body: `
## How much

Store **3.8 L (1 US gallon) for each person, for each day.** Cover 3 days at the least, and 2 weeks if you can.

| People | 3 days | 2 weeks |
| --- | --- | --- |
| 1 | 11.4 L (3 gal) | 53 L (14 gal) |
| 2 | 23 L (6 gal) | 106 L (28 gal) |
| 4 | 46 L (12 gal) | 213 L (56 gal) |

Add more for pregnancy, illness and pets. Great heat can double what you need.

## Fill and keep it

1. **Choose food-grade containers.**
2. **Sanitise each one.** Mix 1 teaspoon of plain bleach into 1 litre (1 US quart) of water, wet the whole inside for 30 seconds, and pour it away. This mix is not for drinking.
3. **Fill it with safe water,** seal it and write the date on it.
4. **Keep it at 10 to 21°C (50 to 70°F),** away from sunlight and fuel.
5. **Replace it every 6 months** if you filled it yourself.

## If you run out

- Drain the water heater. Turn off its electricity or gas first.
- Empty the pipes.
- Melt ice cubes, and use the liquid in canned food.
- [Purify](guide:water-purification) any water that you are unsure of.

## Do not

- Do not ration drinking water. Drink what you need today and look for more, or you risk [dehydration](guide:dehydration).
- Do not store water in old milk jugs.
- Do not drink from a swimming pool or a toilet bowl.
`,
};
