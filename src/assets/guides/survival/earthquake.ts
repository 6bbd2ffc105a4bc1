import type { Guide } from '@/domain/guide';

import { CDC, FEMA } from '../issuingBodies';

export const earthquake: Guide = {
  id: 'earthquake',
  group: 'survival',
  title: 'Earthquake',
  summary: 'Drop, cover, hold on',
  icon: 'earth-outline',
  keywords: [
    'quake',
    'tremor',
    'aftershock',
    'ground shaking',
    'drop cover hold on',
    'tsunami',
    'rubble',
    'trapped',
    'building collapse',
    'gas leak',
    'smell of gas',
    'house shaking',
    'building shaking',
  ],
  sources: [FEMA, CDC],
  body: `
## Do this now

1. **Drop** to your hands and knees.
2. **Cover** your head and neck.
3. **Hold on** until the shaking stops.

| If you are | Do this |
| --- | --- |
| In bed | Stay there, with a pillow over your head. |
| Outdoors | Stay outdoors. |
| Driving | Pull over where no building, bridge or power line can fall on you. |

## When the shaking stops

1. **Near the coast, go inland or uphill** straight away. A tsunami may follow.
2. **Leave a damaged building.**
3. **Expect aftershocks.**
4. **Check for injuries,** such as [bleeding](guide:bleeding) and [broken bones](guide:fractures).

## If you are trapped

Cover your mouth against the dust. Send a text, bang on a pipe or wall, or blow a whistle.

## Do not

- Do not run outside during the shaking.
- Do not stand in a doorway.
- Do not use a lift (elevator).
- Do not light a flame or touch a switch until you know that no gas is leaking.
- Do not lie beside furniture in the so-called triangle of life.
`,
};
