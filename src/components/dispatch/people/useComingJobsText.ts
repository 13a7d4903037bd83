import { comingTripsOf } from '../../../../domain/schedule/release';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useListComingJobs } from '../../../hooks/useDispatchCalls';
import { useTripWords } from '../useTripWords';

/** Lists the jobs that a truck or a person would come off, for a question. Empty if there are none. */
export function useComingJobsText(): (leaving: { id: string; name: string }) => Promise<string> {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useTripWords();
  const listComingJobs = useListComingJobs();

  return async ({ id, name }) => {
    const trips = comingTripsOf(id, await listComingJobs(id));
    if (trips.length === 0) return '';
    const lines = trips.map((trip) => `• ${format.shortDate(trip.date)} · ${words.name(trip)}`);
    return [t('dispatch.coming', { name, count: trips.length }), ...lines].join('\n');
  };
}
