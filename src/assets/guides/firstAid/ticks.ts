import type { Guide } from '@/domain/guide';

import { ASCIA, CDC } from '../issuingBodies';

export const ticks: Guide = {
  id: 'ticks',
  group: 'firstAid',
  title: 'Ticks',
  summary: 'Pull steadily with fine tweezers',
  icon: 'bug-outline',
  keywords: [
    'tick bite',
    'remove tick',
    'tick removal',
    'lyme disease',
    'tweezers',
    'bullseye rash',
    'bug bite',
    'insect bite',
  ],
  sources: [CDC, ASCIA],
  body: `
> **Call a doctor** if a rash or fever appears in the weeks after a bite. Call emergency services for signs of [anaphylaxis](guide:anaphylaxis).

[In Australia? Do not pull it](#in-australia)

## Do this now

1. **Grip the tick with fine tweezers,** right against the skin. The sooner, the better.
2. **Pull it straight out,** slowly and steadily.
3. **Leave any mouthparts** that do not come out easily.
4. **Clean the bite and your hands.** See [Wound care](guide:wound-care).
5. **Watch for a rash or fever** for several weeks.

### In Australia

Disturbing a tick there can set off a severe allergic reaction. Kill it with a freezing spray and let it drop off, or leave it in place and get medical help to remove it.

## Do not

- Do not twist the tick.
- Do not use a flame or any other heat.
- Do not cover it with nail polish or petroleum jelly.
`,
};
