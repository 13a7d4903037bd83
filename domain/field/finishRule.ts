import type { Phase } from './entry';
import { isAccountedFor } from './handling';
import type { FieldWork } from './work';

const IS_MET = {
  arrival: ({ record }) => record.arrivedAt !== null,
  idFront: ({ record }) => record.idFrontId !== null,
  idName: ({ record }) => record.idName !== '',
  items: ({ items }) => items.every(isAccountedFor),
  hours: ({ record }) => record.hours !== null,
  customerSignature: ({ record }) => record.customerSigId !== null,
  crewSignature: ({ record }) => record.crewSigId !== null,
} satisfies Record<string, (work: FieldWork) => boolean>;

export type Blocker = keyof typeof IS_MET;

const REQUIREMENTS: Record<Phase, readonly Blocker[]> = {
  pickup: ['arrival', 'idFront', 'idName', 'items', 'customerSignature', 'crewSignature'],
  delivery: ['arrival', 'items', 'hours', 'customerSignature', 'crewSignature'],
};

/** What Finish still needs, in the wizard's order. The wizard and the server both ask this. */
export const finishBlockers = (work: FieldWork): Blocker[] =>
  REQUIREMENTS[work.phase].filter((blocker) => !IS_MET[blocker](work));
