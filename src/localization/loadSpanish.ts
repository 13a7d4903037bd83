import { spanish } from './spanish';

/** The native bundles hold both languages. */
export const loadSpanish = async () => spanish;
