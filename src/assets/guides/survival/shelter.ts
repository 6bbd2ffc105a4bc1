import type { Guide } from '@/domain/guide';

export const shelter: Guide = {
  id: 'shelter',
  group: 'survival',
  title: 'Shelter',
  summary: 'Stay dry and off the ground',
  icon: 'home-outline',
  keywords: [
    'tent',
    'tarp',
    'lean to',
    'a frame',
    'bivouac',
    'bivvy',
    'camp',
    'sleep outside',
    'night outdoors',
    'stay warm',
    'keep dry',
    'rain',
    'wind',
    'clothing',
    'layers',
    'insulation',
  ],
  sources: [],
  body: `
## Do this now

1. **Start with your clothes.** Wear a layer that draws off sweat, a warm layer, and one that stops wind and rain.
2. **Pick a safe spot** where searchers can still find you.
3. **Build small.** A small space is easier to keep warm.
4. **Put a thick layer between you and the ground.**
5. **Leave a gap for fresh air.**

Work slowly enough not to sweat. Damp clothes lead to [hypothermia](guide:hypothermia).

## Two simple shapes

- **Lean-to:** one sloping roof of tarp or branches, with its back to the wind.
- **A-frame:** two sloping sides that meet along a pole or a line.

Leave a [signal](guide:signalling) in the open if the shelter is hard to see.

## Do not

- Do not camp under dead branches or on ground that can flood.
- Do not camp on or below a slope where snow or rocks can fall.
- Do not wear cotton in cold or wet weather.
- Do not light a [fire](guide:fire) inside a shelter or a cave.
`,
};
