import type { Guide } from '@/domain/guide';

import { AHA, NHS } from '../issuingBodies';

export const choking: Guide = {
  id: 'choking',
  group: 'firstAid',
  title: 'Choking',
  summary: 'Back blows, then thrusts',
  icon: 'alert-circle-outline',
  keywords: [
    'choke',
    'choked',
    'choked on water',
    'blue lips',
    "can't breathe",
    'cannot breathe',
    "can't cough",
    "can't speak",
    'heimlich manoeuvre',
    'heimlich maneuver',
    'abdominal thrusts',
    'back blows',
    'back slaps',
    'food stuck in throat',
    'something stuck',
    'blocked airway',
    'gagging',
    'baby choking',
    'child choking',
    'chocking',
    'chokeing',
    'choaking',
  ],
  sources: [AHA, NHS],
  body: `
> **Call emergency services** if they cannot cough, speak or breathe. Have someone else call while you start.

[Baby under 1? Go to baby steps](#baby-under-1-year)

## Do this now

### Adult or child

1. **If they can cough or speak,** tell them to keep coughing.
2. **If they cannot, give 5 back blows.** Lean them forward and strike between the shoulder blades with the heel of your hand.
3. **Then give 5 abdominal thrusts.** From behind, put your fist above the navel and below the ribs. Grip it and pull sharply in and up. **Pregnant or very large?** Thrust on the chest, not the belly.
4. **Repeat 5 and 5.** Stop as soon as the blockage comes out.

![Back blows: lean them forward and strike between the shoulder blades.](back-blows)

![Abdominal thrusts: fist above the navel, below the ribs. Pull in and up.](abdominal-thrusts)

### Baby under 1 year

1. **If the baby is coughing loudly,** let them cough, and stay with them.
2. **Silent or cannot breathe? Lay the baby face down along your forearm,** with the head supported and lower than the body.
3. **Give 5 back blows** between the shoulder blades.
4. **Turn the baby face up and give 5 chest thrusts.** Push on the middle of the breastbone with the heel of your hand.
5. **Repeat 5 and 5.** Stop as soon as the blockage comes out.

![Baby: face down on your forearm, head low. Strike between the shoulder blades.](infant-back-blows)

### If they stop responding

1. **Call emergency services** if nobody has.
2. **Start** [adult CPR](guide:cpr-adult) or [child and baby CPR](guide:cpr-child).
3. **Look in the mouth before giving breaths.** Take out only what you can see.

### Afterwards

Anyone who was given thrusts needs a medical check, even if they feel well.

## Do not

- Do not give abdominal thrusts to a baby.
- Do not sweep a finger through the mouth for something you cannot see.
- Do not skip the back blows.
- Do not use two fingers for a baby's chest thrusts. Use the heel of your hand.
`,
};
