import { searchGuides } from '@/domain/guideSearch';

import { guides } from '.';

const QUERIES_BY_GUIDE_ID: Record<string, string> = {
  'cpr-adult':
    "cpr|not breathing|my dad is not breathing|he isn't breathing|heart stopped|heart not beating|not breathing after a fall|no pulse|unconscious|collapsed|cardiac arrest|narcan",
  'cpr-child':
    'baby not breathing|my son is not breathing|infant unresponsive|baby has no pulse|baby is limp|my child stopped breathing|cpr baby|infant cpr|cpr for a child|pediatric|paediatric',
  aed: 'aed|defib|defibrillator',
  choking:
    "choking|my baby is choking|heimlich|chocking|choked on water|can't breathe|food stuck in throat",
  bleeding:
    'cut|deep cut|bleeding|child bleeding|tourniquet|hemorrhage|haemorrhage|gunshot|torniquet|glass in leg|stabbed',
  burns:
    'burn|scald|touched hot stove|boiling water on leg|clothes on fire|burnt my hand|burned hand|child burn|how to treat a burn|electric shock',
  shock: 'shock|clammy',
  anaphylaxis: 'allergic reaction|epipen|bee sting|anaphylactic shock',
  stroke: 'stroke|face drooping|slurred speech',
  'heart-attack': 'heart attack|chest pain|aspirin',
  seizure: 'seizures|having a fit|convulsions',
  fractures: 'broken arm|bone sticking out|broke my leg|sprained ankle',
  'head-spine': 'concussion|hit his head|broken neck',
  hypothermia: 'cold|freezing|shivering',
  frostbite: 'frostbite|frozen fingers',
  'heat-illness': 'heat stroke|heatstroke|hot and confused|too hot',
  dehydration: 'diarrhea|diarrhoea|vomiting|food poisoning',
  poisoning: 'poison|swallowed bleach|child drank bleach|button battery',
  'carbon-monoxide': 'co alarm|generator in garage dizzy|fumes|co poisoning',
  'snake-bite': 'snakebite|bitten by a snake',
  ticks: 'tick bite|lyme',
  'wound-care': 'small cut|dog bite|infected wound|tetanus',
  drowning: 'drowning|child fell in water',
  'recovery-position': 'unconscious but breathing|passed out',
  'water-purification': 'water|bleach|boil water|how to purify water',
  'water-storage': 'how much water|store water',
  'power-outage-food': 'power outage|power cut|blackout|fridge|insulin',
  shelter: 'shelter|tarp',
  fire: 'fire|start a fire',
  signalling: 'signaling|signalling|sos|whistle|flashlight|torch',
  lost: "i'm lost|find north",
  sanitation: 'toilet|feces|faeces',
  earthquake: 'earthquakes|tsunami',
  flood: 'flooding|sinking car',
  wildfire: 'forest fire|fire coming towards house|bushfire',
  'tornado-lightning': 'tornado|struck by lightning|thunder',
  'winter-storm': 'blizzard|stuck in snow',
  radiation: 'nuclear|fallout',
  'fuel-generators': 'generator|petrol|gasoline',
  'go-bag': 'go bag|bug out bag|evacuate',
};

const cases = Object.entries(QUERIES_BY_GUIDE_ID).flatMap(
  ([expectedId, queries]) =>
    queries.split('|').map(query => ({ query, expectedId })),
);

it.each(cases)(
  'ranks $expectedId first for "$query"',
  ({ query, expectedId }) => {
    expect(searchGuides(guides, query)[0]?.id).toBe(expectedId);
  },
);

it.each(guides)('ranks $id first for its own title', guide => {
  expect(searchGuides(guides, guide.title)[0]?.id).toBe(guide.id);
});
