import type { Guide } from '@/domain/guide';

import { ST_JOHN } from '../issuingBodies';

export const recoveryPosition: Guide = {
  id: 'recovery-position',
  group: 'firstAid',
  title: 'Recovery position',
  summary: 'Not responding, but breathing',
  icon: 'bed-outline',
  keywords: [
    'unconscious',
    'unresponsive',
    'unconscious but breathing',
    'unresponsive but breathing',
    'passed out',
    'fainted',
    'fainting',
    'drunk',
    'on their side',
    'open airway',
    "breathing but won't wake up",
    'breathing but not responding',
  ],
  sources: [ST_JOHN],
  body: `
> **Call emergency services** if someone does not respond. Use this position only if they are breathing normally. If not, start [CPR](guide:cpr-adult).

## Do this now

1. **Kneel beside them** as they lie on their back. Lay their nearer arm out at a right angle.
2. **Bring the far hand across,** and hold its back against their nearer cheek.
3. **Bend the far knee up.**
4. **Pull that knee towards you** to roll them onto their side.
5. **Tilt the head back and lift the chin.**
6. **Watch their breathing** the whole time.

![The hand goes under the cheek, and the bent knee stops them rolling further.](recovery-position)

### Baby under 1 year

Cradle the baby in your arms with the head supported and a little lower than the body, and watch their breathing. If it is not normal, start [baby CPR](guide:cpr-child).

## Do not

- Do not use this position for someone who is gasping. Start CPR.
- Do not roll someone who may have a [spine injury](guide:head-spine), unless their airway is at risk.

## If help is far away

After 30 minutes, turn them onto their other side.
`,
};
