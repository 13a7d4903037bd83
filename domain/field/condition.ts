import { z } from 'zod';
import { noteSchema } from '../values';

/** The trade's exception codes, with the words that a document's legend prints. */
export const DAMAGE = {
  BE: 'bent',
  BR: 'broken',
  BU: 'burned',
  CH: 'chipped',
  CR: 'crushed',
  CU: 'contents and condition unknown',
  D: 'dented',
  F: 'faded',
  G: 'gouged',
  L: 'loose',
  M: 'marred',
  MCU: 'mechanical condition unknown',
  MI: 'mildew',
  MO: 'moth-eaten',
  P: 'peeling',
  R: 'rubbed',
  RU: 'rusted',
  S: 'stretched',
  SC: 'scratched',
  SH: 'short',
  SO: 'soiled',
  ST: 'stained',
  T: 'torn',
  W: 'badly worn',
  Z: 'cracked',
} as const;
export type DamageCode = keyof typeof DAMAGE;
export const DAMAGE_CODES = Object.keys(DAMAGE) as DamageCode[];

export const PACKING = {
  CP: 'carrier packed',
  PBO: 'packed by owner',
  CD: 'carrier disassembled',
  DBO: 'disassembled by owner',
} as const;
export type PackingCode = keyof typeof PACKING;
export const PACKING_CODES = Object.keys(PACKING) as PackingCode[];

/** In the trade's order: a location's code is its position here, from 1. */
export const LOCATIONS = [
  'arm',
  'bottom',
  'corner',
  'front',
  'left',
  'leg',
  'rear',
  'right',
  'side',
  'top',
  'veneer',
  'edge',
  'center',
  'inside',
  'seat',
  'drawer',
  'door',
  'shelf',
  'hardware',
] as const;
export type DamageLocation = (typeof LOCATIONS)[number];

export const MAX_EXCEPTIONS = 20;

const exceptionSchema = z.object({
  damage: z.array(z.enum(DAMAGE_CODES)).min(1).max(DAMAGE_CODES.length),
  locations: z.array(z.enum(LOCATIONS)).max(LOCATIONS.length),
});
export type Exception = z.infer<typeof exceptionSchema>;

export const conditionSchema = z
  .object({
    exceptions: z.array(exceptionSchema).max(MAX_EXCEPTIONS),
    packing: z.array(z.enum(PACKING_CODES)).max(PACKING_CODES.length),
    note: noteSchema,
    highValue: z.boolean(),
  })
  .meta({ id: 'Condition' });
export type Condition = z.infer<typeof conditionSchema>;

/** `SC-4,5,6` is a scratched front left leg. */
export function exceptionCode({ damage, locations }: Exception): string {
  const places = LOCATIONS.flatMap((place, index) => (locations.includes(place) ? index + 1 : []));
  const kinds = DAMAGE_CODES.filter((code) => damage.includes(code)).join(',');
  return places.length > 0 ? `${kinds}-${places.join(',')}` : kinds;
}

export const conditionCodes = ({ packing, exceptions }: Condition): string[] => [
  ...PACKING_CODES.filter((code) => packing.includes(code)),
  ...exceptions.map(exceptionCode),
];

/** Equal for conditions that say the same, in whatever order their parts were tapped or stored. */
export const conditionKey = (condition: Condition | null): string =>
  condition ? JSON.stringify([conditionCodes(condition), condition.note, condition.highValue]) : '';

export const hasDamage = (condition: Condition | null): boolean =>
  condition !== null && condition.exceptions.length > 0;
