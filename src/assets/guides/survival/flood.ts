import type { Guide } from '@/domain/guide';

import { FEMA } from '../issuingBodies';

export const flood: Guide = {
  id: 'flood',
  group: 'survival',
  title: 'Flood',
  summary: 'Leave early, stay out of the water',
  icon: 'rainy-outline',
  keywords: [
    'flooding',
    'flooded',
    'flash flood',
    'floodwater',
    'rising water',
    'high water',
    'storm surge',
    'hurricane',
    'heavy rain',
    'sinking car',
    'car in water',
    'submerged car',
    'water coming in',
    'water in the house',
  ],
  sources: [FEMA],
  body: `
> **Just 15 cm (6 in) of fast water can knock you down,** and 30 cm (1 ft) can carry off a car.

[In a sinking car? Get out now](#in-a-sinking-car)

## Do this now

1. **Leave when you are told to.** Take your [go-bag](guide:go-bag).
2. **Stay out of the water,** and off bridges over fast water.
3. **Trapped in a building?** Go to the top floor. Go onto the roof only if you must, and [signal for help](guide:signalling).

## In a sinking car

Act at once.

1. **Seat belts off.**
2. **Window open.**
3. **Out through the window,** children first, from the oldest to the youngest.

## In a car caught in fast water, but not sinking

Stay inside. If water rises inside the car, climb onto its roof.

## Do not

- Do not walk, swim or drive through floodwater.
- Do not go around a barricade.
- Do not climb into a closed attic or loft. The water can trap you there.
- Do not touch electrical equipment that is wet.
`,
};
