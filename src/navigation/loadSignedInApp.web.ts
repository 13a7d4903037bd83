/** Fetches the lazy chunk, which the service worker precaches with the rest of the build. */
export const loadSignedInApp = () => import('./signedInApp');
