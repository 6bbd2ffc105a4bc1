import type { Guide } from '@/domain/guide';

import { CDC } from '../issuingBodies';

export const seizure: Guide = {
  id: 'seizure',
  group: 'firstAid',
  title: 'Seizure',
  summary: 'Time it and protect the head',
  icon: 'timer-outline',
  keywords: [
    'fit',
    'fitting',
    'convulsion',
    'convulsing',
    'epilepsy',
    'epileptic',
    'shaking',
    'jerking',
    'twitching',
    'seizing',
    'febrile',
    'siezure',
    'seizer',
    'foaming at the mouth',
    'frothing',
  ],
  sources: [CDC],
  body: `
> **Call emergency services** if it lasts over 5 minutes, is their first, repeats or happens in water. Call too if they are hurt, struggle to breathe or wake, are pregnant, or have diabetes or heart disease.

## Do this now

1. **Note the time** that it started.
2. **Move hard or sharp things away.**
3. **Put something soft under the head.**
4. **Turn them gently onto their side.** See [Recovery position](guide:recovery-position).
5. **Stay with them** until they are fully alert.

> **Not responding and not breathing normally afterwards?** Start [CPR](guide:cpr-adult). A stopped heart can look like a seizure at first.

## Do not

- Do not hold them down.
- Do not put anything in their mouth.
- Do not give food or drink until they are fully alert.
`,
};
