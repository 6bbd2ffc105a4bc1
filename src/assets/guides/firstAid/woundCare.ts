import type { Guide } from '@/domain/guide';

import { CDC, FEMA } from '../issuingBodies';

export const woundCare: Guide = {
  id: 'wound-care',
  group: 'firstAid',
  title: 'Wound care',
  summary: 'Clean, cover, watch for infection',
  icon: 'bandage-outline',
  keywords: [
    'cut',
    'small cut',
    'minor cut',
    'graze',
    'scrape',
    'scratch',
    'laceration',
    'puncture',
    'stepped on nail',
    'splinter',
    'animal bite',
    'dog bite',
    'dog attack',
    'cat bite',
    'bitten by dog',
    'infection',
    'infected',
    'pus',
    'sepsis',
    'tetanus',
    'bandage',
    'dressing',
    'plaster',
    'band aid',
    'stitches',
  ],
  sources: [CDC, FEMA],
  body: `
> **Call emergency services** for [heavy bleeding](guide:bleeding), or if a wounded person is confused, breathless or has a fast pulse. That can be sepsis.

## Do this now

1. **Wash your hands.**
2. **Press on the wound** until the bleeding stops.
3. **Clean it** with soap and [safe water](guide:water-purification).
4. **Cover it** with a clean dressing.

### Get medical care for

- Something stuck in the wound
- An animal bite
- A puncture from something dirty
- Redness, swelling, pus or red streaks
- A fever

### Tetanus

A booster is due every 10 years. After a deep wound or a puncture, get one if the last was more than 5 years ago.

## Do not

- Do not close a dirty wound, a bite or a puncture.
- Do not let floodwater touch the wound.
- Do not pour peroxide or alcohol into it.
`,
};
