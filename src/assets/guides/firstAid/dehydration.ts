import type { Guide } from '@/domain/guide';

import { IFRC, MSF, WHO } from '../issuingBodies';

export const dehydration: Guide = {
  id: 'dehydration',
  group: 'firstAid',
  title: 'Dehydration',
  summary: 'Mix a rehydration drink',
  icon: 'pint-outline',
  keywords: [
    'dehydrated',
    'diarrhoea',
    'diarrhea',
    'vomiting',
    'throwing up',
    'being sick',
    'stomach bug',
    'food poisoning',
    'thirsty',
    'thirst',
    'ors',
    'oral rehydration',
    'electrolytes',
    'sugar and salt',
    'sunken eyes',
    'cholera',
    "can't keep water down",
    'the runs',
    'diarhea',
  ],
  sources: [WHO, IFRC, MSF],
  body: `
> **Call emergency services** if they are very sleepy, cannot drink, have a weak pulse, or a pinch of skin stays up for over 2 seconds.

## Do this now

1. **Start if they have diarrhoea,** or are thirsty, irritable or have sunken eyes.
2. **Measure 1 litre (34 fl oz)** of [safe water](guide:water-purification).
3. **Stir in 6 level teaspoons of sugar and half a level teaspoon of salt.**
4. **Give it in sips.** The table shows how much after each loose stool. Under 2 years, give a teaspoon of the drink every 1 to 2 minutes.
5. **If they vomit,** wait 10 minutes, then go on more slowly.
6. **Keep giving food,** and keep breastfeeding.

| Age | After each loose stool |
| --- | --- |
| Under 2 years | 50 to 100 mL (1.7 to 3.4 fl oz) |
| 2 to 9 years | 100 to 200 mL (3.4 to 6.8 fl oz) |
| 10 years and over | As much as they want |

> **Too much salt is dangerous.** Measure with care. If in doubt, make it weaker, not stronger.

## Do not

- Do not use tablespoons. The measures are teaspoons.
- Do not give fizzy drinks (soda) or sweetened juice.
- Do not hold back food.
`,
};
