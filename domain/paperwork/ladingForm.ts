import { z } from 'zod';
import type { MoveType } from '../estimates/estimate';
import { addressSchema, emailSchema, nameSchema, noteSchema, shortTextSchema } from '../values';
import { wallClock } from '../zones';
import { typedDollars } from './charges';
import { printed } from './printed';
import { nameIn, type Sources } from './sources';

const blankOr = (rule: z.ZodType<string, string>) =>
  z.string().transform((typed, context) => {
    if (typed.trim() === '') return '';
    const { data, error } = rule.safeParse(typed);
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return data ?? z.NEVER;
  });

/** What can be changed on a bill of lading on site. */
export const ladingFormSchema = z.object({
  customerName: nameSchema,
  customerPhone: nameSchema,
  customerEmail: blankOr(emailSchema),
  notify: noteSchema,
  origin: addressSchema,
  dest: addressSchema,
  agreedPickup: nameSchema,
  agreedDelivery: nameSchema,
  actualPickup: shortTextSchema,
  guaranteedService: noteSchema,
  specialServices: noteSchema,
  minimumLoad: shortTextSchema,
  carrierName: nameSchema,
  carrierAddress: noteSchema,
  vehicle: shortTextSchema,
  crewLead: shortTextSchema,
  otherCarriers: noteSchema,
  revisedTotal: blankOr(typedDollars.transform(printed.money)),
  paymentForms: noteSchema,
  paymentTerms: noteSchema,
  declaredValue: blankOr(typedDollars.transform(printed.money)),
  thirdPartyInsurance: noteSchema,
  customerRemarks: noteSchema,
});
export type LadingForm = z.infer<typeof ladingFormSchema>;
export type LadingField = keyof LadingForm;

export const listInvalidFields = (typed: Partial<LadingForm>): LadingField[] =>
  ladingFormSchema
    .keyof()
    .options.filter(
      (field) => !ladingFormSchema.shape[field].optional().safeParse(typed[field]).success,
    );

const INTERSTATE_ONLY: readonly LadingField[] = [
  'notify',
  'guaranteedService',
  'minimumLoad',
  'otherCarriers',
  'thirdPartyInsurance',
];

export const appliesTo = (moveType: MoveType, field: LadingField): boolean =>
  moveType === 'interstate' || !INTERSTATE_ONLY.includes(field);

export function prefilledLading({ job, company, team, trucks }: Sources): LadingForm {
  const { windowStart, windowEnd, arrivedAt } = job;
  const window = windowStart && windowEnd ? `, ${printed.window(windowStart, windowEnd)}` : '';
  return {
    customerName: job.customerName,
    customerPhone: job.customerPhone,
    customerEmail: job.customerEmail ?? '',
    notify: `${job.customerName}, ${job.customerPhone}`,
    origin: job.origin,
    dest: job.dest,
    agreedPickup: printed.date(job.date) + window,
    agreedDelivery: printed.date(job.deliveryDate ?? job.date),
    actualPickup: arrivedAt ? printed.date(wallClock(arrivedAt, company.timeZone).date) : '',
    guaranteedService: '',
    specialServices: '',
    minimumLoad: '',
    carrierName: company.legalName || company.name,
    carrierAddress: company.address,
    vehicle: nameIn(trucks, job.truckId),
    crewLead: nameIn(team, job.leadId ?? job.crewIds[0]),
    otherCarriers: '',
    revisedTotal: '',
    paymentForms: company.paymentForms,
    paymentTerms: '',
    declaredValue: '',
    thirdPartyInsurance: '',
    customerRemarks: '',
  };
}
