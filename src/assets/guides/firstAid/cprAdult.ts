import type { Guide } from '@/domain/guide';

import { AHA, RED_CROSS, RESUSCITATION_COUNCIL } from '../issuingBodies';

export const cprAdult: Guide = {
  id: 'cpr-adult',
  group: 'firstAid',
  title: 'CPR for adults',
  summary: 'Collapsed and not breathing',
  icon: 'heart-outline',
  keywords: [
    'cpr',
    'not breathing',
    'stopped breathing',
    'no breathing',
    "isn't breathing",
    'cardiac arrest',
    'heart stopped',
    'heart not beating',
    'blue lips',
    'no pulse',
    'no heartbeat',
    'collapsed',
    'collapse',
    'unconscious',
    'unresponsive',
    'unconscious not breathing',
    'unresponsive not breathing',
    "won't wake up",
    'not responding',
    'not moving',
    'gasping',
    'resuscitation',
    'resuscitate',
    'chest compressions',
    'mouth to mouth',
    'rescue breaths',
    'kiss of life',
    'opioid overdose',
    'fentanyl',
    'heroin',
    'naloxone',
    'narcan',
    'metronome',
    'dying',
    'turning blue',
  ],
  sources: [AHA, RED_CROSS, RESUSCITATION_COUNCIL],
  hasMetronome: true,
  body: `
> **Call emergency services** on speaker if they do not respond. Send for an AED.

[Child or baby? Go to their CPR](guide:cpr-child)

## Do this now

1. **No response, and not breathing or only gasping? Start CPR.** Check for 10 seconds at most. If unsure, start.
2. **Lay them on their back** on something firm and flat.
3. **Put the heel of one hand in the centre of the chest,** with your other hand on top. Lock your arms.
4. **Push hard and fast:** 5 to 6 cm (2 to 2.4 in) deep, 100 to 120 times a minute. Let the chest come all the way back up.
5. **Not trained? Just keep pushing.**
6. **If you can, give 2 breaths after every 30 pushes.** Tilt the head back, lift the chin and pinch the nose. Blow into the mouth for about 1 second, so the chest rises.
7. **Keep going.** Use an [AED](guide:aed) the moment it arrives. With a helper, swap every 2 minutes.

![Heel of the hand in the centre of the chest. Shoulders over your hands, arms straight.](cpr-adult)

### Good to know

- A heart that has just stopped can cause panting, or jerks that look like a seizure.
- **Opioid overdose:** give CPR with breaths, and naloxone if you have it.
- **Pulled from water:** breaths matter. See [Drowning](guide:drowning).
- **Breathing normally but not responding:** use the [recovery position](guide:recovery-position).

## Do not

- Do not mistake gasping for normal breathing.
- Do not spend time feeling for a pulse.
- Do not let a pause reach 10 seconds, even for breaths.
- Do not thump the chest, or rely on coughing in place of CPR.
`,
};
