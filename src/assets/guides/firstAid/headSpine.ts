import type { Guide } from '@/domain/guide';

import { AHA, CDC, FEMA, RED_CROSS } from '../issuingBodies';

export const headSpine: Guide = {
  id: 'head-spine',
  group: 'firstAid',
  title: 'Head and spine injury',
  summary: 'Keep still, watch for danger signs',
  icon: 'person-outline',
  keywords: [
    'concussion',
    'hit head',
    'banged head',
    'bumped head',
    'knocked out',
    'skull',
    'neck injury',
    'broken neck',
    'neck pain',
    'back injury',
    'broken back',
    'spinal',
    'whiplash',
    'fall',
    'fell',
    'car crash',
    'car accident',
    "can't move legs",
    'paralysed',
    'paralyzed',
    "can't feel legs",
  ],
  sources: [CDC, FEMA, AHA, RED_CROSS],
  body: `
> **Call emergency services** if they were knocked out, even briefly, are drowsy or confused, may have hurt their neck or back, take blood thinners, or show any other [danger sign](#danger-signs).

## Do this now

1. **Keep them still, as you found them.** Move them only to escape danger, give [CPR](guide:cpr-adult) or [stop bleeding](guide:bleeding).
2. **Suspect the spine** if they have neck or back pain, feel tingling or cannot move.
3. **If they vomit,** roll them onto their side, turning head and body as one.
4. **Stay, and keep checking** for the signs below. If they do not respond and are not breathing normally, start CPR.

### Danger signs

Call at once for any of these:

- Passing out, even briefly
- Drowsiness or confusion
- A headache that gets worse
- Vomiting more than once
- A [seizure](guide:seizure)
- Slurred speech or weakness
- One pupil larger than the other
- Fluid from an ear or the nose
- Bruising behind the ears or around the eyes
- A baby who will not feed or cannot be comforted

## Do not

- Do not fit a neck collar or strap them to a board.
- Do not take off a helmet.
- Do not let them go back to sport that day.
- Do not force them to stay awake all night. But call at once if they are unusually drowsy or hard to wake.
`,
};
