import { z } from 'zod';
import { problem } from '../problems';
import { requiredText } from '../values';

/** What a server tells anyone, so that the app can offer only what will work. */
export const serverInfoSchema = z.object({
  app: z.literal('ladewell'),
  signupOpen: z.boolean(),
  /** No company has been created yet. */
  empty: z.boolean(),
  publicUrl: z.string(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/;

const LOCAL_HOSTS = [
  /^localhost$|\.(local|internal|home\.arpa)$/,
  /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^\[(::1|f[cd][0-9a-f]{2}:.*|fe80:.*)\]$/,
];

/** Takes any address of the server, as typed or pasted, and gives its origin. */
export const serverAddressSchema = requiredText(2_000)
  .toLowerCase()
  .transform((typed, context) => {
    const [, given, host, port = ''] = ADDRESS.exec(typed) ?? [];
    const isLocal = LOCAL_HOSTS.some((pattern) => pattern.test(host ?? ''));
    const scheme = given ?? (isLocal ? 'http' : 'https');
    if (host && (scheme === 'https' || isLocal)) return `${scheme}://${host}${port}`;
    context.addIssue({ code: 'custom', message: problem(host ? 'httpsOnly' : 'serverAddress') });
    return z.NEVER;
  });
