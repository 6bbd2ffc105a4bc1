import type { Guide } from '@/domain/guide';

import { AAP, AHA, ST_JOHN } from '../issuingBodies';

export const drowning: Guide = {
  id: 'drowning',
  group: 'firstAid',
  title: 'Drowning',
  summary: 'Reach or throw, then give breaths',
  icon: 'help-buoy-outline',
  keywords: [
    'drowned',
    'fell in water',
    'pulled from water',
    'underwater',
    'under water',
    'swimming pool',
    'lake',
    'river',
    'sea',
    'bath',
    'water rescue',
    'lifeguard',
    'not breathing after swimming',
    'drownding',
  ],
  sources: [AHA, AAP, ST_JOHN],
  hasMetronome: true,
  body: `
> **Call emergency services** at once, or send someone to call while you help.

## Do this now

1. **Stay out of the water. Reach or throw.** Hold out a pole, or throw a rope or something that floats.
2. **Once they are out, check them.** If they do not respond and are not breathing normally, they need CPR, starting with breaths.
3. **Give 2 breaths.** Tilt the head back (only slightly for a baby), pinch the nose and blow into the mouth until the chest rises. UK guidance opens with 5. If you learned that, or the call handler says so, give 5.
4. **Then repeat 30 chest pushes and 2 breaths.** Push in the centre of the chest, 100 to 120 times a minute. See [adult CPR](guide:cpr-adult) or [child and baby CPR](guide:cpr-child).
5. **Start CPR before you set up an** [AED](guide:aed), then use it.
6. **Anyone who needed breaths or CPR must go to hospital,** even if they seem well.

If they are breathing normally but do not respond, use the [recovery position](guide:recovery-position). Watch for [hypothermia](guide:hypothermia).

## Do not

- Do not go into the water unless you are trained in rescue.
- Do not leave out the breaths. If you cannot give them at all, keep pushing on the chest.
- Do not try to drain the lungs or give abdominal thrusts.
`,
};
