import { z } from 'zod';
import type { Rates } from '../accounts/company';
import { allowUnit, typedCount, typedMoney, typedNumber, typedPercent } from '../typedNumber';
import { idSchema, nameSchema } from '../values';
import {
  estimateFieldsSchema,
  estimateLineSchema,
  type Estimate,
  type EstimateLine,
} from './estimate';
import { feeSchema, feesSchema, sumOfFees, type Fee } from './fees';
import { volumeOf } from './price';
import { hourlyRateFor, suggestCrewSize, suggestHours } from './suggestions';

const { shape } = estimateFieldsSchema;

const UNITS = {
  perHour: /(?:\/|per|an|por) ?(?:h|hr|hour|hora)\.?$/i,
  hours: /(?:h|hrs?|hours?|horas?)\.?$/i,
  movers: /(?:movers?|men|people|pers|personas?)\.?$/i,
  pounds: /(?:lbs?|pounds?|libras?)\.?$/i,
};

export const typedTermsSchema = z.object({
  hourlyRate: allowUnit(UNITS.perHour, typedMoney(shape.hourlyRate)),
  hours: allowUnit(UNITS.hours, typedNumber(shape.hours)),
  crewSize: allowUnit(UNITS.movers, typedCount(shape.crewSize)),
  flatFees: typedMoney(shape.flatFees),
  discountPct: typedPercent(shape.discountPct),
  lbsPerCuFt: allowUnit(UNITS.pounds, typedNumber(shape.lbsPerCuFt)),
});
export type TypedTerms = z.input<typeof typedTermsSchema>;

export const typedLineSchema = estimateLineSchema.extend({
  qty: typedCount(estimateLineSchema.shape.qty),
  cuFtEach: typedNumber(estimateLineSchema.shape.cuFtEach),
});

export const typedFeesSchema = z.object({
  fees: z.array(feeSchema.extend({ amount: typedMoney(feeSchema.shape.amount) })).pipe(feesSchema),
});

const typedEstimateSchema = estimateFieldsSchema.extend({
  ...typedTermsSchema.shape,
  // Left empty, these are missing rather than malformed.
  customerId: nameSchema.pipe(idSchema),
  moveDate: nameSchema.pipe(shape.moveDate),
});

/** An estimate as it is being typed. A term that is left blank follows its suggestion. */
export type EstimateForm = Omit<z.input<typeof typedEstimateSchema>, 'lines' | 'fees'> & {
  lines: EstimateLine[];
  fees: Fee[];
};

export const BLANK_ESTIMATE: EstimateForm = {
  customerId: '',
  originAddress: '',
  destAddress: '',
  originAccess: '',
  destAccess: '',
  moveDate: '',
  moveType: 'local',
  lines: [],
  hourlyRate: '',
  hours: '',
  crewSize: '',
  flatFees: '',
  discountPct: '',
  lbsPerCuFt: '',
  binding: false,
  fees: [],
};

/** Every term is spelled out, so nothing in a saved estimate follows the company's rates. */
export const formOf = (estimate: Estimate): EstimateForm => ({
  ...estimateFieldsSchema.parse(estimate),
  lines: estimate.lines.map((line) => estimateLineSchema.parse(line)),
  fees: feesSchema.parse(estimate.fees),
  hourlyRate: estimate.hourlyRate.toFixed(2),
  hours: String(estimate.hours),
  crewSize: String(estimate.crewSize),
  flatFees: estimate.fees.length > 0 ? '' : estimate.flatFees.toFixed(2),
  discountPct: String(estimate.discountPct),
  lbsPerCuFt: String(estimate.lbsPerCuFt),
});

export type PriceForm = TypedTerms & Pick<EstimateForm, 'lines' | 'fees'>;

/** The hours and the rate are for the crew that the rep typed, if there is one. */
export function suggestedTerms(form: PriceForm, rates: Rates): TypedTerms {
  const cuFt = volumeOf(form.lines);
  const suggestedCrew = suggestCrewSize(cuFt, rates);
  const crewSize = typedTermsSchema.shape.crewSize.safeParse(form.crewSize).data ?? suggestedCrew;
  return {
    hourlyRate: hourlyRateFor(crewSize, rates).toFixed(2),
    hours: String(suggestHours(cuFt, crewSize, rates)),
    crewSize: String(suggestedCrew),
    flatFees: sumOfFees(form.fees).toFixed(2),
    discountPct: '0',
    lbsPerCuFt: String(rates.lbsPerCuFt),
  };
}

export function termsInForce(form: PriceForm, rates: Rates): TypedTerms {
  const terms = suggestedTerms(form, rates);
  for (const name of typedTermsSchema.keyof().options)
    terms[name] = form[name].trim() || terms[name];
  return terms;
}

export const estimateFormSchema = (rates: Rates) =>
  z
    .custom<EstimateForm>()
    .transform((form): z.input<typeof typedEstimateSchema> => ({
      ...form,
      ...termsInForce(form, rates),
    }))
    .pipe(typedEstimateSchema);

/** The fees as rows to edit. A sum that had no name becomes the first, so that it is not lost. */
export function typedFeesOf({ fees, flatFees }: PriceForm, unnamed: string) {
  const rows = fees.map(({ name, amount }) => ({ name, amount: amount.toFixed(2) }));
  return { fees: /[1-9]/.test(flatFees) ? [{ name: unnamed, amount: flatFees }] : rows };
}
