import { daySheets } from '../../documents/daySheet';
import type { TruckDay } from '../../domain/schedule/truckDays';
import { useDevice } from '../context/DeviceProvider';
import { getCompany } from '../services/company';
import { getJob } from '../services/jobs';
import { addHelper, addTimeOff, listComingJobs, removeTimeOff } from '../services/schedule';
import { useNames } from './useNames';
import { useOnlineCall } from './useOnlineCall';

export const useAddTimeOff = () => useOnlineCall(addTimeOff, 'user');
export const useRemoveTimeOff = () => useOnlineCall(removeTimeOff, 'user');
export const useAddHelper = () => useOnlineCall(addHelper, 'user');
export const useListComingJobs = () => useOnlineCall(listComingJobs);

/** Reads each job whole, since the board carries no instructions or access notes. */
export function usePrintDaySheets() {
  const { sharing } = useDevice();
  const { person: nameOf } = useNames();
  const readJob = useOnlineCall(getJob);
  const readCompany = useOnlineCall(getCompany);

  async function inFull({ truck, trips }: TruckDay) {
    const whole = trips.map(async (trip) => ({ ...trip, job: await readJob(trip.job.id) }));
    return { name: truck.name, trips: await Promise.all(whole) };
  }

  return async (date: string, days: readonly TruckDay[]) => {
    const [company, trucks] = await Promise.all([readCompany(), Promise.all(days.map(inFull))]);
    await sharing.print({
      name: `day-sheet-${date}`,
      html: daySheets({ company, date, trucks, nameOf }),
    });
  };
}
