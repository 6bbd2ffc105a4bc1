import type { Guide } from '@/domain/guide';

import { CDC, FEMA, NOAA } from '../issuingBodies';

export const winterStorm: Guide = {
  id: 'winter-storm',
  group: 'survival',
  title: 'Winter storm',
  summary: 'At home or stranded in a car',
  icon: 'car-outline',
  keywords: [
    'blizzard',
    'snow',
    'snowstorm',
    'snowed in',
    'ice storm',
    'stuck in snow',
    'stranded in car',
    'stuck in car',
    'no heating',
    'no heat',
    'heating off',
    'cold house',
    'cold weather',
  ],
  sources: [FEMA, CDC, NOAA],
  body: `
## At home

1. **Stay off the roads.**
2. **Wear layers.**
3. **Go somewhere warmer** if you cannot keep your home warm.
4. **Check on your neighbours.** Look for [hypothermia](guide:hypothermia) and [frostbite](guide:frostbite).

## Stranded in a car

1. **Stay in the car.**
2. **Clear snow from the exhaust pipe** and open a window slightly, every time, before you start the engine.
3. **Run the engine about 10 minutes in every hour.**
4. **Be easy to see.** Tie a bright cloth outside, and turn on the inside light while the engine runs.
5. **Keep your arms and legs moving.**

> **A blocked exhaust fills the car with** [carbon monoxide](guide:carbon-monoxide).

## Do not

- Do not walk for help in a blizzard.
- Do not eat snow.
- Do not heat your home with an oven or a grill.
`,
};
