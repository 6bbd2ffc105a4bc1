import type { Guide } from '@/domain/guide';

import { AHA, OREGON_POISON_CENTER } from '../issuingBodies';

export const poisoning: Guide = {
  id: 'poisoning',
  group: 'firstAid',
  title: 'Poisoning',
  summary: 'Swallowed, splashed or breathed in',
  icon: 'skull-outline',
  keywords: [
    'poisoned',
    'swallowed',
    'swallowed bleach',
    'drank bleach',
    'drank',
    'ate',
    'overdose',
    'too many pills',
    'tablets',
    'paracetamol',
    'acetaminophen',
    'chemical',
    'chemical in eye',
    'bleach in eye',
    'eye',
    'button battery',
    'cleaning product',
    'detergent',
    'pesticide',
    'antifreeze',
    'mushroom',
    'berries',
    'toxic',
    'inhaled',
    'smoke inhalation',
  ],
  sources: [OREGON_POISON_CENTER, AHA],
  body: `
> **Call emergency services** if they do not respond or struggle to breathe, or you know no poison centre number. Otherwise call the poison centre now (US: 1-800-222-1222).

## Do this now

1. **Swallowed?** Do not make them vomit. Call before you give anything. A **button battery** needs the emergency department at once.
2. **Breathed in?** Get them into fresh air.
3. **On the skin?** Take off the clothing and rinse with water for 15 to 20 minutes.
4. **In an eye?** Rinse it with water for 20 minutes.
5. **Have the facts ready:** what it was, how much, and their age and weight.
6. **If they stop responding,** check their breathing. If it is normal, use the [recovery position](guide:recovery-position). If not, start [CPR](guide:cpr-adult).

### Other poisons

- **Opioid overdose, not breathing normally:** give CPR with breaths, and naloxone if you have it.
- **Fumes from a heater, stove or engine:** see [Carbon monoxide](guide:carbon-monoxide).

## Do not

- Do not make them vomit.
- Do not give ipecac, salt water, mustard or raw egg.
- Do not give charcoal at home.
`,
};
