import type { Guide } from '@/domain/guide';

export const fire: Guide = {
  id: 'fire',
  group: 'survival',
  title: 'Fire',
  summary: 'Build it, feed it, put it out',
  icon: 'bonfire-outline',
  keywords: [
    'campfire',
    'start a fire',
    'light a fire',
    'make a fire',
    'build a fire',
    'tinder',
    'kindling',
    'firewood',
    'matches',
    'lighter',
    'flint',
    'warmth',
    'cooking',
  ],
  sources: [],
  body: `
> **This guide is for a campfire.** If a building is on fire, get out and call emergency services. For fire spreading outdoors, see [Wildfire](guide:wildfire).

## Build it

1. **Clear a dry spot out of the wind.** On snow, lay a base of logs.
2. **Gather everything first,** as in the table.
3. **Stand the kindling in a cone** around the tinder.
4. **Light the tinder.**
5. **Feed it a little at a time,** from thin wood to thick.

| Gather | How much |
| --- | --- |
| Tinder: dry, fine and fluffy | One handful |
| Kindling: as thick as a pencil, up to a finger | Two handfuls |
| Firewood | Twice what you expect to need |

## Put it out

Soak it with water until no ember is left. If someone is hurt, see [Burns](guide:burns).

## Do not

- Do not leave a fire unwatched.
- Do not build it on peat or tree roots, or where branches hang low.
- Do not start it with petrol (gasoline).
- Do not put wet river stones in or around it.
- Do not bury it in beach sand to put it out.
`,
};
