import { typedHoursSchema } from '../../../../domain/field/hours';
import { listInvalidFields } from '../../../../domain/paperwork/ladingForm';
import { useDraftValue } from '../../../hooks/useDraft';
import type { PhaseProps } from '../PhaseProps';

export const getPaperworkDraftKey = ({ job, phase }: PhaseProps) => `paperwork.${job.id}.${phase}`;
export const getHoursDraftKey = (jobId: string) => `hours.${jobId}`;

/** Input that the Paperwork step shows and that the document to be signed does not contain. */
export function useUnsavedPaperwork({ job, phase }: PhaseProps) {
  const typedFields = useDraftValue<Record<string, string>>(getPaperworkDraftKey({ job, phase }));
  const typedHours = useDraftValue<string>(getHoursDraftKey(job.id));
  const { hours } = job[phase];
  return {
    invalidFields: listInvalidFields(typedFields ?? {}),
    hasChangedHours:
      hours !== null &&
      typedHours !== undefined &&
      typedHoursSchema.safeParse(typedHours).data !== hours.actual,
  };
}
