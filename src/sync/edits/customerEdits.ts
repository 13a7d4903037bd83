import { customerFieldsSchema } from '../../../domain/customers/customer';
import { createCustomer, editCustomer } from '../../services/customers';
import { defineChange, defineCreate } from './define';

export const customerEdits = {
  create: defineCreate({
    name: 'createCustomer',
    subject: 'customer',
    input: customerFieldsSchema,
    send: createCustomer,
    build: (fields, { recordId, user, at }) => ({
      ...fields,
      id: recordId,
      companyId: user.companyId,
      jobCount: 0,
      createdAt: at,
      version: 1,
    }),
  }),

  edit: defineChange({
    name: 'editCustomer',
    subject: 'customer',
    input: customerFieldsSchema.partial(),
    patches: true,
    send: editCustomer,
    change: (_, changes) => changes,
  }),
};
