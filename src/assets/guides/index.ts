import type { Guide } from '@/domain/guide';

import { aed } from './firstAid/aed';
import { anaphylaxis } from './firstAid/anaphylaxis';
import { bleeding } from './firstAid/bleeding';
import { burns } from './firstAid/burns';
import { carbonMonoxide } from './firstAid/carbonMonoxide';
import { choking } from './firstAid/choking';
import { cprAdult } from './firstAid/cprAdult';
import { cprChild } from './firstAid/cprChild';
import { dehydration } from './firstAid/dehydration';
import { drowning } from './firstAid/drowning';
import { fractures } from './firstAid/fractures';
import { frostbite } from './firstAid/frostbite';
import { headSpine } from './firstAid/headSpine';
import { heartAttack } from './firstAid/heartAttack';
import { heatIllness } from './firstAid/heatIllness';
import { hypothermia } from './firstAid/hypothermia';
import { poisoning } from './firstAid/poisoning';
import { recoveryPosition } from './firstAid/recoveryPosition';
import { seizure } from './firstAid/seizure';
import { shock } from './firstAid/shock';
import { snakeBite } from './firstAid/snakeBite';
import { stroke } from './firstAid/stroke';
import { ticks } from './firstAid/ticks';
import { woundCare } from './firstAid/woundCare';
import { earthquake } from './survival/earthquake';
import { fire } from './survival/fire';
import { flood } from './survival/flood';
import { fuelGenerators } from './survival/fuelGenerators';
import { goBag } from './survival/goBag';
import { lost } from './survival/lost';
import { powerOutageFood } from './survival/powerOutageFood';
import { radiation } from './survival/radiation';
import { sanitation } from './survival/sanitation';
import { shelter } from './survival/shelter';
import { signalling } from './survival/signalling';
import { tornadoLightning } from './survival/tornadoLightning';
import { waterPurification } from './survival/waterPurification';
import { waterStorage } from './survival/waterStorage';
import { wildfire } from './survival/wildfire';
import { winterStorm } from './survival/winterStorm';

/** In list order, which also breaks ties in search: the most urgent first. */
export const guides: readonly Guide[] = [
  cprAdult,
  cprChild,
  aed,
  choking,
  bleeding,
  burns,
  shock,
  anaphylaxis,
  stroke,
  heartAttack,
  seizure,
  fractures,
  headSpine,
  hypothermia,
  frostbite,
  heatIllness,
  dehydration,
  poisoning,
  carbonMonoxide,
  snakeBite,
  ticks,
  woundCare,
  drowning,
  recoveryPosition,
  waterPurification,
  waterStorage,
  powerOutageFood,
  shelter,
  fire,
  signalling,
  lost,
  sanitation,
  earthquake,
  flood,
  wildfire,
  tornadoLightning,
  winterStorm,
  radiation,
  fuelGenerators,
  goBag,
];
