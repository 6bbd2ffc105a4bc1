import type { Guide } from '@/domain/guide';

import { FEMA, NHS } from '../issuingBodies';

export const fractures: Guide = {
  id: 'fractures',
  group: 'firstAid',
  title: 'Fractures and sprains',
  summary: 'If unsure, treat it as broken',
  icon: 'walk-outline',
  keywords: [
    'broken bone',
    'broken arm',
    'broken leg',
    'broken ankle',
    'broken wrist',
    'broken finger',
    'broken foot',
    'broke',
    'break',
    'fractured',
    'sprained',
    'twisted ankle',
    'rolled ankle',
    'strain',
    'dislocated shoulder',
    'dislocation',
    'splint',
    'sling',
    'swollen ankle',
    'knee',
    'hip',
    'bone sticking out',
    'hurt ankle',
    'hurt wrist',
  ],
  sources: [FEMA, NHS],
  body: `
> **Call emergency services** if the limb is out of shape, numb, cold or a strange colour, or if bone has come through the skin.

## Do this now

1. **Keep the limb still.** If you are unsure, treat it as broken.
2. **If the skin is broken,** [control the bleeding](guide:bleeding) and cover it with a sterile dressing.
3. **Take off rings** and anything tight.
4. **Support it as you found it,** and get medical care.

### A sprain, for the first 2 to 3 days

1. **Protect it and rest it.**
2. **Put on ice wrapped in a cloth,** for up to 20 minutes every 2 to 3 hours.
3. **Support it with a bandage.**
4. **Keep it raised.**

## Do not

- Do not push a bone back in.
- Do not wash out a wound that has broken bone in it.
- Do not try to put a joint back in place.
- Do not heat or massage a fresh sprain, or drink alcohol.

## If help is far away

- Make a splint from something stiff, and pad it well.
- Tie it on so that the joints above and below the break cannot move.
- Keep checking that the fingers or toes are not numb, cold or changing colour.
- Watch for [shock](guide:shock).
`,
};
