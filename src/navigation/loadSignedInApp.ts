import * as signedInApp from './signedInApp';

/** A phone app ships as one bundle, so there is nothing to fetch. */
export const loadSignedInApp = async () => signedInApp;
