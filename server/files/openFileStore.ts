import type { Settings } from '../settings';
import { StartupError } from '../startup';
import { diskFiles } from './diskFiles';
import type { FileStore } from './FileStore';
import { s3Files } from './s3Files';

const S3_SETTINGS = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

export async function openFileStore(settings: Settings): Promise<FileStore> {
  const [endpoint, name, accessKeyId, secretAccessKey] = S3_SETTINGS.map(
    (setting) => settings[setting],
  );
  if (endpoint && name && accessKeyId && secretAccessKey) {
    return s3Files({ endpoint, name, accessKeyId, secretAccessKey, region: settings.S3_REGION });
  }
  const missing = S3_SETTINGS.filter((setting) => !settings[setting]);
  if (missing.length === S3_SETTINGS.length) return diskFiles(settings.MEDIA_DIR);
  throw new StartupError(
    missing.map((setting) => `${setting} must be given with the other S3 settings`).join('\n'),
  );
}
