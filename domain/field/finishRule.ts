import { isAccountedFor, type Item } from '../jobs/item';
import type { PickupRecord } from './pickupRecord';

export interface FieldWork {
  pickup: PickupRecord;
  items: readonly Item[];
}

const REQUIREMENTS = {
  arrival: ({ pickup }) => pickup.arrivedAt !== null,
  idFront: ({ pickup }) => pickup.idFrontId !== null,
  idName: ({ pickup }) => pickup.idName !== '',
  items: ({ items }) => items.every(isAccountedFor),
  customerSignature: ({ pickup }) => pickup.customerSigId !== null,
  crewSignature: ({ pickup }) => pickup.crewSigId !== null,
} satisfies Record<string, (work: FieldWork) => boolean>;

export type Blocker = keyof typeof REQUIREMENTS;

/** What Finish still needs, in the wizard's order. The wizard and the server both ask this. */
export const finishBlockers = (work: FieldWork): Blocker[] =>
  (Object.keys(REQUIREMENTS) as Blocker[]).filter((blocker) => !REQUIREMENTS[blocker](work));
