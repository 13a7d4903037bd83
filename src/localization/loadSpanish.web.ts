/** A separate chunk, which the service worker precaches, so that English starts without it. */
export const loadSpanish = async () => (await import('./spanish')).spanish;
