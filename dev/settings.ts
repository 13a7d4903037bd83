import type { z } from 'zod';
import { settingsSchema } from '../server/settings';

const { DATABASE_URL, PORT } = settingsSchema.shape;

export const devSettingsSchema = settingsSchema
  .pick({ PORT: true, HOST: true, MEDIA_DIR: true, CHROMIUM_PATH: true })
  .extend({ DATABASE_URL: DATABASE_URL.optional(), APP_PORT: PORT.unwrap().default(8081) });

export type DevSettings = z.infer<typeof devSettingsSchema>;
