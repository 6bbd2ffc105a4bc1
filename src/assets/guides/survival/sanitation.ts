import type { Guide } from '@/domain/guide';

import { CDC } from '../issuingBodies';

export const sanitation: Guide = {
  id: 'sanitation',
  group: 'survival',
  title: 'Sanitation',
  summary: 'Toilets and hands without plumbing',
  icon: 'trash-outline',
  keywords: [
    'toilet',
    'loo',
    'bucket toilet',
    'latrine',
    "toilet won't flush",
    'sewage',
    'sewer',
    'human waste',
    'poo',
    'poop',
    'pee',
    'urine',
    'faeces',
    'feces',
    'hygiene',
    'wash hands',
    'handwashing',
    'hand sanitiser',
    'hand sanitizer',
    'soap',
  ],
  sources: [CDC],
  body: `
## Make a two-bucket toilet

1. **Use one bucket for urine and one for faeces.**
2. **Line the faeces bucket** with a strong bag.
3. **Cover each use** with something dry, such as sawdust or shredded paper.
4. **At half full, tie the bag** and put it inside a second one.
5. **Store the bags** out of animals' reach, and far from anything you eat or drink.

## Outdoors

Go at least 60 m (200 ft) from water, your camp and any trail.

## Clean your hands

- Wash with soap and [safe water](guide:water-purification) for 20 seconds.
- Without them, use a sanitiser that is at least 60% alcohol. It works poorly on dirty hands.

If someone gets diarrhoea, see [Dehydration](guide:dehydration).

## Do not

- Do not bury the plastic bags.
- Do not use a stream, river or lake as a toilet, or empty waste into one.
`,
};
