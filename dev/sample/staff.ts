import type { Role } from '../../domain/permissions';

export const SAMPLE_PASSWORD = 'pianos go on the truck first';

export const STAFF = [
  { name: 'Dana Whitlock', role: 'admin' },
  { name: 'Priya Nair', role: 'sales' },
  { name: 'Owen Gallagher', role: 'sales' },
  { name: 'Grace Holm', role: 'service' },
  { name: 'Tom Becker', role: 'dispatch' },
  { name: 'Marcus Bell', role: 'crew' },
  { name: 'Luis Ortega', role: 'crew' },
  { name: 'Andre Kowalski', role: 'crew' },
  { name: 'Jamal Reed', role: 'crew' },
  { name: 'Rosa Medina', role: 'crew' },
  { name: 'Sam Tuiasosopo', role: 'crew' },
  { name: 'Viktor Hrytsenko', role: 'crew' },
] as const satisfies { name: string; role: Role }[];

export type StaffName = (typeof STAFF)[number]['name'];

export const emailOf = (name: string) => `${name.split(' ')[0]?.toLowerCase()}@prairie.example`;
