import { STEPS_OF } from '../../domain/field/steps';

const STEP_TEXTS = {
  arrival: /The plan/,
  id: /Photo ID/,
  scan: /\d of 3 (scanned|unloaded)/,
  photos: /Home and truck/,
  paperwork: /Ask the customer/,
  signatures: /Hand to customer/,
  review: /Fix before you finish/,
};

/** Each wizard step of `phase`, with text that it shows for an unsigned job of three items. */
export const getStepTexts = (phase) => STEPS_OF[phase].map((step) => [step, STEP_TEXTS[step]]);
