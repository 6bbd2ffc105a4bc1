import type { Guide } from '@/domain/guide';

import { CDC, FLYING_DOCTOR } from '../issuingBodies';

export const snakeBite: Guide = {
  id: 'snake-bite',
  group: 'firstAid',
  title: 'Snake bite',
  summary: 'Keep still and call at once',
  icon: 'warning-outline',
  keywords: [
    'snakebite',
    'bitten by snake',
    'bit by snake',
    'venom',
    'venomous',
    'rattlesnake',
    'copperhead',
    'cottonmouth',
    'adder',
    'viper',
    'cobra',
    'brown snake',
    'fangs',
  ],
  sources: [CDC, FLYING_DOCTOR],
  body: `
> **Call emergency services** straight away. Do not wait for symptoms.

## Do this now

1. **Keep the person still,** out of the snake's reach.
2. **Take off rings** and watches.
3. **Rest the limb in a natural position.**
4. **Follow the steps for** [North America](#in-north-america) or [Australia](#in-australia). Anywhere else, ask the call handler.

Photograph the snake only if you can do it from a safe distance.

### In North America

1. **Wash the bite.**
2. **Cover it with a dry dressing.** Do not bandage it tightly after a bite from a rattlesnake, copperhead or cottonmouth.
3. **Mark the edge of the swelling** on the skin, with the time.

### In Australia

1. **Leave the bite unwashed.**
2. **Bandage the whole limb firmly.**
3. **Add a** [splint](guide:fractures). The person must not walk.
4. **Leave the bandage on.** Only hospital staff take it off.

## Do not

- Do not cut or suck the bite.
- Do not use a tourniquet, ice or an electric shock.
- Do not give alcohol, aspirin or ibuprofen.
- Do not try to catch the snake, or handle a dead one.
- Do not drive yourself if you have been bitten.
`,
};
