import type { Guide } from '@/domain/guide';

import { FEMA, RED_CROSS, ST_JOHN } from '../issuingBodies';

export const shock: Guide = {
  id: 'shock',
  group: 'firstAid',
  title: 'Shock',
  summary: 'Pale, cold and clammy',
  icon: 'body-outline',
  keywords: [
    'pale',
    'clammy',
    'cold sweat',
    'weak pulse',
    'fast pulse',
    'rapid breathing',
    'grey skin',
    'gray skin',
    'internal bleeding',
    'feeling faint',
    'low blood pressure',
  ],
  sources: [ST_JOHN, FEMA, RED_CROSS],
  body: `
> **Call emergency services** if someone hurt or ill turns pale, cold and clammy, with a fast, weak pulse or fast, shallow breaths. They may feel nauseous or restless.

## Do this now

1. **Deal with the cause,** such as [heavy bleeding](guide:bleeding) or a [severe allergy](guide:anaphylaxis).
2. **Lay them down.**
3. **Only if the person has no injury,** raise their legs 15 to 30 cm (6 to 12 in). Stop if it hurts.
4. **Loosen tight clothing.**
5. **Keep them warm,** with a layer underneath as well as on top.
6. **Watch their breathing.** If they stop responding and are not breathing normally, start [CPR](guide:cpr-adult).

## Do not

- Do not give food or drink.
- Do not raise the legs if the head, spine or a leg may be injured.
`,
};
