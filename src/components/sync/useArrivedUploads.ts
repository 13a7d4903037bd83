import { useSelection } from '../../hooks/useWorkspace';

/** How many of a job's pictures the server has, given how many are `left` to come. */
export const useArrivedUploads = (jobId: string, left: number) =>
  useSelection(({ views }) => {
    const pictures = views.record.job(jobId)?.media.filter(({ kind }) => kind !== 'document_pdf');
    const total = Math.max(left, pictures?.length ?? 0);
    return { done: total - left, total };
  });
