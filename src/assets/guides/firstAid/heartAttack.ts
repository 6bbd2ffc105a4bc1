import type { Guide } from '@/domain/guide';

import { AHA, RED_CROSS } from '../issuingBodies';

export const heartAttack: Guide = {
  id: 'heart-attack',
  group: 'firstAid',
  title: 'Heart attack',
  summary: 'Chest pressure, sweat, short of breath',
  icon: 'fitness-outline',
  keywords: [
    'chest pain',
    'chest pressure',
    'tight chest',
    'chest hurts',
    'arm pain',
    'jaw pain',
    'short of breath',
    'shortness of breath',
    'breathless',
    'angina',
    'aspirin',
    'nitroglycerin',
    'gtn',
    'cardiac',
    'coronary',
    'heartattack',
  ],
  sources: [AHA, RED_CROSS],
  body: `
> **Call emergency services** for pressure or pain in the chest. It may spread to an arm, the neck or the jaw, with sweating, nausea or shortness of breath.

## Do this now

1. **Call first,** then keep them at rest.
2. **An alert adult with chest pain may chew 162 to 325 mg of aspirin.** Skip it if they are allergic, have been told not to take it, show signs of a stroke, or the pain comes from an injury.
3. **Help them take their own nitroglycerin,** if it is prescribed for them.
4. **If they collapse** and are not breathing normally, start [CPR](guide:cpr-adult) and use an [AED](guide:aed).

> **The chest may not be the main sign.** Women more often have breathlessness, nausea or pain elsewhere. Call for these too.

## Do not

- Do not wait to see whether it eases.
- Do not put off the call to look for aspirin.
- Do not let them drive.
- Do not give someone else's nitroglycerin.
- Do not give aspirin if there are signs of a [stroke](guide:stroke).
`,
};
