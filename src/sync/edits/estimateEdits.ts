import { z } from 'zod';
import {
  estimateFieldsSchema,
  estimateSendingSchema,
  type EstimateFields,
} from '../../../domain/estimates/estimate';
import { settleFees } from '../../../domain/estimates/fees';
import { totalsOf } from '../../../domain/estimates/price';
import { withReasonSchema } from '../../../domain/values';
import {
  acceptEstimate,
  createEstimate,
  declineEstimate,
  editEstimate,
  getEstimate,
  sendEstimate,
} from '../../services/estimates';
import { failureOf, isFinal } from '../failure';
import { defineChange, defineCreate } from './define';

const priced = <Fields extends EstimateFields>(fields: Fields) => ({
  ...fields,
  ...totalsOf(fields),
  lines: fields.lines.map((line, index) => ({ ...line, id: line.id ?? `line-${index}` })),
});

export const estimateEdits = {
  create: defineCreate({
    name: 'createEstimate',
    subject: 'estimate',
    input: estimateFieldsSchema,
    needs: ({ customerId }) => customerId,
    send: createEstimate,
    build: (fields, { recordId, user, at, customerName }) => ({
      ...priced({ ...fields, ...settleFees(fields) }),
      id: recordId,
      companyId: user.companyId,
      customerName: customerName(fields.customerId),
      status: 'draft' as const,
      declineReason: '',
      jobId: null,
      jobNumber: null,
      createdBy: user.id,
      createdAt: at,
      updatedAt: at,
      sentAt: null,
      answeredAt: null,
      version: 1,
    }),
  }),

  edit: defineChange({
    name: 'editEstimate',
    subject: 'estimate',
    input: estimateFieldsSchema.partial(),
    patches: true,
    needs: ({ customerId }) => customerId,
    send: editEstimate,
    change: (estimate, changes, { at, customerName }) => ({
      ...priced({ ...estimate, ...changes, ...settleFees(changes, estimate) }),
      customerName: changes.customerId ? customerName(changes.customerId) : estimate.customerName,
      updatedAt: at,
    }),
  }),

  send: defineChange({
    name: 'sendEstimate',
    subject: 'estimate',
    input: estimateSendingSchema.pick({ emailTo: true }),
    send: sendEstimate,
    change: (_estimate, _input, { at }) => ({ status: 'sent' as const, sentAt: at, updatedAt: at }),
  }),

  decline: defineChange({
    name: 'declineEstimate',
    subject: 'estimate',
    input: withReasonSchema.pick({ reason: true }),
    send: declineEstimate,
    change: (_, { reason }, { at }) => ({
      status: 'declined' as const,
      declineReason: reason,
      answeredAt: at,
    }),
  }),

  accept: defineChange({
    name: 'acceptEstimate',
    subject: 'estimate',
    input: z.object({}),
    async send(api, target, _, learn) {
      learn('job', (await acceptEstimate(api, target)).record);
      const record = await getEstimate(api, target.id).catch((error: unknown) =>
        isFinal(failureOf(error)) ? undefined : Promise.reject(error),
      );
      // An accepted estimate takes no more edits, so there is no version to hand on.
      return { record, producedVersion: target.version };
    },
    change: (_estimate, _input, { at }) => ({ status: 'accepted' as const, answeredAt: at }),
  }),
};
