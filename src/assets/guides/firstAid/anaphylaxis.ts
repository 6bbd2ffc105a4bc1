import type { Guide } from '@/domain/guide';

import { ANAPHYLAXIS_UK, NHS } from '../issuingBodies';

export const anaphylaxis: Guide = {
  id: 'anaphylaxis',
  group: 'firstAid',
  title: 'Anaphylaxis',
  summary: 'Severe allergy: use the injector',
  icon: 'medical-outline',
  keywords: [
    'allergy',
    'allergies',
    'allergic reaction',
    'anaphylactic shock',
    'epipen',
    'epi pen',
    'auto injector',
    'autoinjector',
    'adrenaline',
    'epinephrine',
    'swollen throat',
    'swollen tongue',
    'swollen lips',
    'throat closing',
    'throat swelling',
    'wheezing',
    "can't breathe",
    'trouble breathing',
    'difficulty breathing',
    'bee sting',
    'wasp sting',
    'stung',
    'peanut',
    'nut',
    'shellfish',
    'hives',
    'anaphalaxis',
    'anaphylaxsis',
  ],
  sources: [ANAPHYLAXIS_UK, NHS],
  body: `
> **Call emergency services** for a swollen tongue or throat, wheezing, trouble breathing, dizziness or confusion in an allergic reaction. Inject first, then call.

## Do this now

1. **Use their adrenaline (epinephrine) auto-injector now,** even if you are unsure.
2. **Press it into the outer thigh,** through clothes if need be. Hold it there for as long as its label says.
3. **Call, and note the time.**
4. **Lay them flat with legs raised.** If breathing is hard, prop them up briefly. If pregnant, lay them on their left side.
5. **No better after 5 minutes?** Give a second dose, from another injector.
6. **They must go to hospital,** even if they feel well. The reaction can come back.

> **No injector?** Call at once, say "anaphylaxis", and lay them down as in step 4.

If they stop responding and are not breathing normally, start [adult CPR](guide:cpr-adult) or [child CPR](guide:cpr-child).

## Do not

- Do not wait to see whether it gets worse.
- Do not let them stand, walk or sit on a chair.
- Do not give an antihistamine in place of adrenaline.
`,
};
