import type { Guide } from '@/domain/guide';

import { FEMA } from '../issuingBodies';

export const wildfire: Guide = {
  id: 'wildfire',
  group: 'survival',
  title: 'Wildfire',
  summary: 'Leave early, keep out the smoke',
  icon: 'leaf-outline',
  keywords: [
    'wild fire',
    'forest fire',
    'bushfire',
    'bush fire',
    'brush fire',
    'grass fire',
    'smoke',
    'ash',
    'n95 mask',
    'air quality',
    'defensible space',
    'fire coming',
    'fire approaching',
  ],
  sources: [FEMA],
  body: `
## Do this now

1. **Leave the moment you are told to.** Take your [go-bag](guide:go-bag).
2. **Wear an N95 mask** against the smoke.
3. **If you are trapped, call emergency services** and give your position. Turn on the lights so that rescuers can find you.

## Before fire season

- Learn several ways out of your area.
- Clear everything that burns, stored fuel included, for 9 m (30 ft) around the house.
- Thin out plants and trees as far as 30 m (100 ft).

## Afterwards

- Keep clear of hot ash, which can cause [burns](guide:burns).
- Wait for officials to say that the water is safe.

## Do not

- Do not rely on a wet cloth to filter smoke.
- Do not flee uphill from a fire.
`,
};
