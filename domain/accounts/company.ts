import { z } from 'zod';
import { isFullPhone } from '../customers/phone';
import { crewRatesSchema, paceSchema, STARTING_PACE } from '../estimates/rates';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import {
  hourlyRateSchema,
  lbsPerCuFtSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  text,
  verbatimText,
} from '../values';
import { isTimeZone } from '../zones';

/** What the paperwork says about the company. Terms and valuation wording are its own. */
const carrierDetailsSchema = z.object({
  legalName: shortTextSchema,
  address: text(LIMITS.addressLength),
  phone: shortTextSchema,
  usdotNumber: shortTextSchema,
  stateNumber: shortTextSchema,
  paymentForms: text(LIMITS.addressLength),
  terms: noteSchema,
  valuationStatement: noteSchema,
});

/** Inline, because documents are printed with no network. */
export const logoSchema = verbatimText(200_000).regex(
  /^data:image\/(png|jpeg);base64,[A-Za-z0-9+/]+=*$/,
  problem('invalid'),
);

export const ratesSchema = z
  .object({
    defaultHourlyRate: hourlyRateSchema,
    lbsPerCuFt: lbsPerCuFtSchema,
    crewRates: crewRatesSchema,
    ...paceSchema.shape,
  })
  .meta({ id: 'Rates' });
export type Rates = z.infer<typeof ratesSchema>;

export const STARTING_RATES: Rates = {
  defaultHourlyRate: 150,
  lbsPerCuFt: 7,
  crewRates: [],
  ...STARTING_PACE,
};
export const FIRST_JOB_NUMBER = 1001;

export const companySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    timeZone: z.string(),
    ...ratesSchema.shape,
    nextJobNumber: z.number(),
    ...carrierDetailsSchema.shape,
    logo: logoSchema.nullable(),
  })
  .meta({ id: 'Company' });
export type Company = z.infer<typeof companySchema>;

export const newCompanySchema = z.object({
  name: nameSchema,
  timeZone: nameSchema.refine(isTimeZone, problem('timeZone')),
});
export type NewCompany = z.infer<typeof newCompanySchema>;

const companyPhoneSchema = shortTextSchema.refine(
  (phone) => phone === '' || isFullPhone(phone),
  problem('phone'),
);

/** A typed "USDOT" prefix is dropped, because documents print their own. */
const usdotNumberSchema = shortTextSchema
  .overwrite((typed) => typed.replace(/^(?:(?:U\.?S\.?\s*)?DOT)?\s*(?:#|No\.?|:)?\s*(?=\d)/i, ''))
  .regex(/^\d{0,8}$/, problem('usdotNumber'));

export const companyChangesSchema = newCompanySchema
  .extend({
    ...carrierDetailsSchema.shape,
    phone: companyPhoneSchema,
    usdotNumber: usdotNumberSchema,
    logo: logoSchema.nullable(),
  })
  .partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;
