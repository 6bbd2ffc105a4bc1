import type { ComponentType } from 'react';

import {
  AbdominalThrustsDiagram,
  BackBlowsDiagram,
  InfantBackBlowsDiagram,
} from './chokingDiagrams';
import {
  AdultCprDiagram,
  AedPadsDiagram,
  ChildCprDiagram,
  InfantCprDiagram,
} from './cprDiagrams';
import { GroundToAirDiagram } from './GroundToAirDiagram';
import { RecoveryPositionDiagram } from './RecoveryPositionDiagram';
import { TourniquetDiagram } from './TourniquetDiagram';

/** Keyed by the image source that a guide's markdown names. */
export const DIAGRAMS: Record<string, ComponentType> = {
  'cpr-adult': AdultCprDiagram,
  'cpr-child': ChildCprDiagram,
  'cpr-infant': InfantCprDiagram,
  'aed-pads': AedPadsDiagram,
  'back-blows': BackBlowsDiagram,
  'abdominal-thrusts': AbdominalThrustsDiagram,
  'infant-back-blows': InfantBackBlowsDiagram,
  tourniquet: TourniquetDiagram,
  'recovery-position': RecoveryPositionDiagram,
  'ground-to-air': GroundToAirDiagram,
};
