import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { companyChangesSchema } from '../../../../domain/accounts/company';

export const companyFormSchema = companyChangesSchema.required();

export interface CompanyCardProps {
  control: Control<z.input<typeof companyFormSchema>, unknown, z.output<typeof companyFormSchema>>;
}
