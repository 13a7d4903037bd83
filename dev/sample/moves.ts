import type { HOMES } from './homes';
import type { StaffName } from './staff';

/** In order: a move at one stage has been through those before it, unless it was declined. */
export const STAGES = [
  'draft',
  'sent',
  'booked',
  'assigned',
  'in_progress',
  'picked_up',
  'delivered',
] as const;

export const CREWS = {
  a: { truck: 0, people: ['Marcus Bell', 'Luis Ortega'] },
  b: { truck: 1, people: ['Andre Kowalski', 'Jamal Reed', 'Viktor Hrytsenko'] },
  c: { truck: 2, people: ['Rosa Medina', 'Sam Tuiasosopo'] },
} satisfies Record<string, { truck: number; people: StaffName[] }>;

export interface Move {
  customer: string;
  home: keyof typeof HOMES;
  /** Days from today. */
  day: number;
  stage: (typeof STAGES)[number];
  crew?: keyof typeof CREWS;
  start?: string;
  interstate?: true;
  declined?: string;
  cancelled?: string;
}

export const MOVES: Move[] = [
  { customer: 'Harold Finch', home: 'oneBedroom', day: -33, stage: 'delivered', crew: 'a' },
  { customer: 'Mei-Ling Chen', home: 'twoBedrooms', day: -26, stage: 'delivered', crew: 'c' },
  {
    customer: 'Dmitri Volkov',
    home: 'house',
    day: -22,
    stage: 'sent',
    declined: 'Found a lower price',
  },
  {
    customer: 'Aisha Rahman',
    home: 'house',
    day: -19,
    stage: 'delivered',
    crew: 'b',
    interstate: true,
  },
  { customer: 'Bridget O’Neil', home: 'studio', day: -12, stage: 'delivered', crew: 'a' },
  {
    customer: 'Kenji Watanabe',
    home: 'oneBedroom',
    day: -9,
    stage: 'booked',
    cancelled: 'The closing fell through',
  },
  { customer: 'Carla Jiménez', home: 'twoBedrooms', day: -6, stage: 'delivered', crew: 'c' },
  {
    customer: 'Walter Pruitt',
    home: 'studio',
    day: -4,
    stage: 'sent',
    declined: 'Moving with friends',
  },
  { customer: 'Samuel Adeyemi', home: 'oneBedroom', day: -2, stage: 'delivered', crew: 'a' },
  {
    customer: 'Ingrid Lindqvist',
    home: 'house',
    day: -1,
    stage: 'picked_up',
    crew: 'b',
    interstate: true,
  },
  { customer: 'Elena Vasquez', home: 'studio', day: 0, stage: 'assigned', crew: 'a' },
  { customer: 'Thomas Nguyễn', home: 'house', day: 0, stage: 'in_progress', crew: 'b' },
  {
    customer: 'Ruth Abernathy',
    home: 'studio',
    day: 0,
    stage: 'picked_up',
    crew: 'c',
    start: '07:30',
  },
  {
    customer: 'Devon Carter',
    home: 'oneBedroom',
    day: 0,
    stage: 'assigned',
    crew: 'a',
    start: '13:00',
  },
  { customer: 'Noor Haddad', home: 'oneBedroom', day: 0, stage: 'booked' },
  { customer: 'Patrick Doyle', home: 'studio', day: 0, stage: 'booked' },
  { customer: 'Simone Baptiste', home: 'twoBedrooms', day: 1, stage: 'assigned', crew: 'a' },
  { customer: 'Arjun Mehta', home: 'house', day: 1, stage: 'assigned', crew: 'b' },
  { customer: 'Lucía Ferrer', home: 'oneBedroom', day: 1, stage: 'booked' },
  {
    customer: 'Gordon Pike',
    home: 'twoBedrooms',
    day: 2,
    stage: 'assigned',
    crew: 'c',
    start: '09:00',
  },
  { customer: 'Hannah Rosenthal', home: 'studio', day: 2, stage: 'booked' },
  { customer: 'Lakeview Dental Studio', home: 'twoBedrooms', day: 4, stage: 'assigned', crew: 'a' },
  { customer: 'Tobias Krüger', home: 'house', day: 6, stage: 'booked', interstate: true },
  { customer: 'Yolanda Brooks', home: 'oneBedroom', day: 9, stage: 'booked' },
  { customer: 'Felix Moreau', home: 'twoBedrooms', day: 11, stage: 'sent' },
  { customer: 'Joyce Kim', home: 'house', day: 14, stage: 'sent' },
  { customer: 'Nathaniel Okafor', home: 'oneBedroom', day: 18, stage: 'sent' },
  { customer: 'Camille Dubois', home: 'twoBedrooms', day: 21, stage: 'sent', interstate: true },
  { customer: 'Raymond Szabo', home: 'studio', day: 24, stage: 'draft' },
  { customer: 'Imani Walker', home: 'house', day: 30, stage: 'draft' },
];

/** They have called, and have no estimate yet. */
export const CALLERS = [
  'Beatrice Lund',
  'Omar Siddiqui',
  'Theresa Malone',
  'Zoë Papadakis',
  'Curtis Hale',
  'Wen Zhao',
];
