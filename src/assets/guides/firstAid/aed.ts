import type { Guide } from '@/domain/guide';

import { RESUSCITATION_COUNCIL } from '../issuingBodies';

export const aed: Guide = {
  id: 'aed',
  group: 'firstAid',
  title: 'AED (defibrillator)',
  summary: 'Switch it on and follow the voice',
  icon: 'flash-outline',
  keywords: [
    'defib',
    'automated external defibrillator',
    'pads',
    'paddles',
    'cardiac arrest',
    'restart heart',
    'pacemaker',
  ],
  sources: [RESUSCITATION_COUNCIL],
  body: `
> **Call emergency services** and give [CPR](guide:cpr-adult) to anyone who does not respond and is not breathing normally. Use the AED as soon as it arrives.

## Do this now

1. **Switch it on** and do what it says.
2. **Bare the chest and dry it.** Move the person out of standing water. Peel off any medicine patch.
3. **Stick on the pads:** one high on their right chest, one on their left ribs below the armpit. Keep them off any bulge from an implant.
4. **Make sure nobody touches the person** while it checks the heart and while it shocks. Press the button if it tells you to.
5. **Go straight back to CPR,** shock or no shock. It checks again about every 2 minutes.

![One pad high on their right chest. One on their left ribs, below the armpit.](aed-pads)

### Under 8 years or 25 kg (55 lb)

- Use child pads if there are any. If not, use the adult pads, even on a baby.
- The pads must not touch each other. On a chest too small for both, move one to the back.
- Between checks, give [CPR for children and infants](guide:cpr-child).

### Good to know

A damp or metal surface is safe.

## Do not

- Do not take the pads off once they are on.
- Do not put a pad over the bulge of a pacemaker or other implant.
- Do not use child pads on an adult, or on a child who has reached 8 years or 25 kg (55 lb).
- Do not wait for child pads. If it has only adult pads, use those.
`,
};
