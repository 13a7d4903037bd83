import { customType, numeric } from 'drizzle-orm/pg-core';
import { toCents, toDollars } from '../../domain/money';

/** Whole cents in the database, dollars in a record. */
export const cents = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  toDriver: (dollars) => String(toCents(dollars)),
  fromDriver: (stored) => toDollars(Number(stored)),
});

const inUtc = (timestamp: string) => new Date(timestamp).toISOString();

export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: inUtc,
  fromDriver: inUtc,
});

export const wallTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (stored) => stored.slice(0, 'HH:MM'.length),
});

/** Sorted by code point whatever the database's language, so that its index also finds prefixes. */
export const searchText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export const exactNumber = () => numeric({ mode: 'number' });
