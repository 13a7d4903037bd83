const MB = 1024 * 1024;

/** The app checks these before it queues anything, and the server again on arrival. */
export const LIMITS = {
  estimateLines: 500,
  lineQuantity: 999,
  namedFees: 20,
  cubeSheetRooms: 50,
  cubeSheetItems: 1_000,
  jobItems: 5_000,
  crew: 30,
  scheduleDays: 31,
  nameLength: 200,
  addressLength: 500,
  noteLength: 10_000,
  fileBytes: 25 * MB,
  jsonBytes: 4 * MB,
  importRows: 50_000,
  importBytes: 20 * MB,
  entryBatch: 10_000,
  reportDays: 1_830,
  pageSize: 50,
} as const;
