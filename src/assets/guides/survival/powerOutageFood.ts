import type { Guide } from '@/domain/guide';

import { CDC, FDA, FEMA, USDA } from '../issuingBodies';

export const powerOutageFood: Guide = {
  id: 'power-outage-food',
  group: 'survival',
  title: 'Food in a power outage',
  summary: 'What to keep and what to throw out',
  icon: 'restaurant-outline',
  keywords: [
    'power cut',
    'power failure',
    'power out',
    'no power',
    'no electricity',
    'blackout',
    'fridge',
    'refrigerator',
    'freezer',
    'food safety',
    'spoiled food',
    'spoilt food',
    'thawed',
    'defrosted',
    'refreeze',
    'canned food',
    'tinned food',
    'tins',
    'expiry date',
    'expiration date',
    'insulin',
    'medicine',
    'medication',
    'milk',
    'meat',
    'lights went out',
  ],
  sources: [USDA, FEMA, FDA, CDC],
  body: `
## Do this now

1. **Keep the fridge and freezer shut.**
2. **Note when the power went off.**

| With the door shut | Stays cold for |
| --- | --- |
| Fridge | 4 hours |
| Half-full freezer | 24 hours |
| Full freezer | 48 hours |

## What to throw out

- Perishable food that has been above 4°C (40°F) for 2 hours or more
- Any food that [floodwater](guide:flood) has touched
- Cans that are dented, rusted or swollen

Refreeze food only if it still has ice crystals or is still as cold as a fridge.

## Canned food

An undamaged can stays safe long after its date. Acidic foods, such as tomatoes and fruit, are at their best for 12 to 18 months. Low-acid foods, such as meat and most vegetables, are at their best for 2 to 5 years. Always keep to the date on infant formula.

## Refrigerated medicine

- **If a life depends on it, keep using it** until you can get a fresh supply.
- Replace other medicine once the fridge has been off for a day, unless its label allows longer. A pharmacist can advise.
- **Insulin lasts longer.** In its maker's vial or cartridge, it keeps working for up to 28 days at 15 to 30°C (59 to 86°F). Keep it cool and out of the sun.

## Do not

- Do not taste food to find out whether it is safe.
- Do not use insulin that has frozen.
- Do not cook indoors on a grill or camp stove. See [Carbon monoxide](guide:carbon-monoxide).
`,
};
