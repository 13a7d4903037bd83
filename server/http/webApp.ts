import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

const pageHeaders = secureHeaders({
  xFrameOptions: 'DENY',
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // The QR decoder is WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    // React Native for Web writes its styles at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    mediaSrc: [SELF, 'blob:'],
    connectSrc: [SELF, 'data:', 'blob:'],
    objectSrc: [NONE],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  },
});

const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported app under /app/. Any path that is no file is one of the app's screens. */
export function webApp(root: string): Hono {
  const shell = serveStatic({ root, path: 'index.html' });
  return new Hono()
    .get('/', (c) => c.redirect('/app/'))
    .get('/app', (c) => c.redirect('/app/'))
    .get(
      '/app/*',
      pageHeaders,
      compress(),
      async (c, next) => {
        await next();
        const forever = c.res.ok && FINGERPRINTED.test(c.req.path);
        c.header('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
      serveStatic({
        root,
        precompressed: true,
        rewriteRequestPath: (path) => path.slice('/app'.length),
      }),
      (c, next) => (/\.\w+$/.test(c.req.path) ? next() : shell(c, next)),
    );
}
