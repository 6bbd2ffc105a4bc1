import type { Guide } from '@/domain/guide';

import { AAP, AHA, RESUSCITATION_COUNCIL } from '../issuingBodies';

export const cprChild: Guide = {
  id: 'cpr-child',
  group: 'firstAid',
  title: 'CPR for children and infants',
  summary: 'From birth to puberty',
  icon: 'heart-circle-outline',
  keywords: [
    'baby',
    'child',
    'kid',
    'toddler',
    'newborn',
    'child cpr',
    'child not breathing',
    'child stopped breathing',
    "child isn't breathing",
    'child unresponsive',
    'child unconscious',
    "child won't wake up",
    'child collapsed',
    'blue baby',
    'floppy baby',
    'paediatric',
    'pediatric',
    'child cardiac arrest',
    'child resuscitation',
    'metronome',
    'child limp',
    'child no pulse',
    'child turning blue',
    'child not responding',
    'child gasping',
    'child heart stopped',
    'month old not breathing',
  ],
  sources: [AHA, AAP, RESUSCITATION_COUNCIL],
  hasMetronome: true,
  body: `
> **Call emergency services** on speaker. No response, and not breathing or only gasping? Start CPR.

[Baby under 1? Go to baby steps](#baby-under-1-year)

## Do this now

### Child, 1 year to puberty

1. **Lay the child on their back** on something firm and flat.
2. **Put the heel of your hand in the centre of the chest.** Use two hands for a bigger child.
3. **Push 30 times,** about 5 cm (2 in) deep, which is a third of the chest. Aim for 100 to 120 a minute.
4. **Give 2 breaths.** Tilt the head back, lift the chin and pinch the nose. Blow into the mouth until the chest rises.
5. **Repeat 30 pushes and 2 breaths.** Use an [AED](guide:aed) the moment it arrives.

![Child: the heel of one hand, or two hands, in the centre of the chest.](cpr-child)

### Baby under 1 year

1. **No response, and not breathing or only gasping?** Lay the baby on their back on a firm surface.
2. **Use the heel of one hand** in the centre of the chest. Or use both thumbs, with your hands wrapped around the chest.
3. **Push 30 times,** about 4 cm (1.5 in) deep, which is a third of the chest. Aim for 100 to 120 a minute.
4. **Give 2 breaths.** Tilt the head only slightly. Seal your lips over both mouth and nose, and blow just until the chest rises.
5. **Repeat 30 pushes and 2 breaths.** An [AED](guide:aed) can be used on a baby.

![Baby: both thumbs in the centre of the chest, hands around the body.](cpr-infant)

### Good to know

- UK guidance opens with 5 breaths before the first pushes. If you learned that, or the call handler says so, do it.
- Two trained rescuers give 15 pushes to 2 breaths.
- The call handler will guide you. Do what they say.
- From puberty, use [CPR for adults](guide:cpr-adult).

## Do not

- Do not mistake gasping for normal breathing.
- Do not push on a baby's chest with two fingers, which is too shallow. Use the heel of your hand or both thumbs.
- Do not push too lightly. The chest must sink by a third.
- Do not tip a baby's head far back.

## If help is far away

Alone and without a phone? Give CPR for about 2 minutes first, then go for help.
`,
};
