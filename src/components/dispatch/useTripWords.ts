import { useMemo } from 'react';
import type { Warning } from '../../../domain/schedule/Schedule';
import { isUnassigned, type Trip } from '../../../domain/schedule/trips';
import { useFormat } from '../../context/FormatProvider';
import type { Toast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useNames } from '../../hooks/useNames';

const MOST_LINES = 3;

/** How trips and their warnings read, on cards, in sheets and in toasts. */
export function useTripWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();

  return useMemo(() => {
    function warning(about: Warning): { title: string; brief?: string; detail: string } {
      switch (about.kind) {
        case 'crew':
        case 'truck': {
          const name = about.kind === 'crew' ? names.person(about.id) : names.truck(about.id);
          const other = { number: about.jobNumber, until: format.time(about.until) };
          return {
            title: t('dispatch.warnings.conflict', { name }),
            brief: t('dispatch.warnings.conflictBrief'),
            detail: t('dispatch.warnings.busy', other),
          };
        }
        case 'timeOff':
          return {
            title: t('dispatch.warnings.timeOff', { name: names.person(about.id) }),
            brief: t('dispatch.warnings.timeOffBrief'),
            detail: t('dispatch.warnings.timeOffDetail'),
          };
        case 'overloaded': {
          const figures = {
            load: format.number(about.load),
            capacity: format.cuFt(about.capacity),
          };
          return {
            title: t('dispatch.warnings.overloaded'),
            detail: t('dispatch.warnings.overloadedDetail', figures),
          };
        }
        case 'shortCrew':
          return {
            title: t(`dispatch.warnings.${about.have === 0 ? 'noCrew' : 'shortCrew'}`),
            detail: t('dispatch.warnings.shortCrewDetail', { have: about.have, need: about.need }),
          };
        case 'noSignIn':
          return {
            title: t('dispatch.warnings.noSignIn'),
            brief: t('dispatch.warnings.noSignInBrief'),
            detail: t('dispatch.warnings.noSignInDetail'),
          };
      }
    }

    const warningLine = (about: Warning): string => t('dispatch.warnings.line', warning(about));
    function warningLines(warnings: readonly Warning[]): string[] {
      const lines = warnings.slice(0, MOST_LINES).map(warningLine);
      const count = warnings.length - MOST_LINES;
      return count > 0 ? [...lines, t('dispatch.warnings.more', { count })] : lines;
    }

    const crew = ({ crewIds }: Trip) => format.list(crewIds.map(names.person));
    const window = ({ windowStart, windowEnd }: Trip) =>
      windowStart && windowEnd
        ? format.window(windowStart, windowEnd)
        : t('dispatch.card.noWindow');

    const name = ({ job, phase }: Trip): string =>
      t(`dispatch.card.name.${phase}`, { number: job.number, customer: job.customerName });

    const phase = (trip: Trip) => t(`dispatch.phases.${trip.phase}`);
    const status = (trip: Trip, late: boolean) =>
      late ? t('dispatch.card.late') : t(`common.status.${trip.status}`);

    /** How far the crew has come, the most telling first. */
    function progress({ job, phase, split }: Trip): string[] {
      const { status, arrivedAt, deliveryArrivedAt, scannedCount, pendingUploads } = job;
      const steps: string[] = [];
      const arrived = (at: string) => t('dispatch.card.arrived', { time: format.timestamp(at) });
      if (phase === 'pickup' && status === 'in_progress' && arrivedAt) {
        steps.push(t('dispatch.card.scanned', { done: scannedCount, total: job.itemCount }));
        steps.push(job.signed ? t('dispatch.card.signed') : arrived(arrivedAt));
      }
      if ((phase === 'delivery' || !split) && status === 'picked_up' && deliveryArrivedAt) {
        steps.push(t('dispatch.card.unloaded', { done: job.unloadedCount, total: scannedCount }));
        steps.push(arrived(deliveryArrivedAt));
      }
      if (pendingUploads > 0) steps.push(t('dispatch.card.uploads', { count: pendingUploads }));
      return steps;
    }

    const summary = (trip: Trip, warnings: readonly Warning[], late: boolean) =>
      [
        name(trip),
        status(trip, late),
        window(trip),
        names.truck(trip.truckId),
        crew(trip),
        ...progress(trip),
        ...warningLines(warnings),
        isUnassigned(trip) && t('dispatch.card.assign'),
      ]
        .filter(Boolean)
        .join(', ');

    /** Says where a trip has gone, and the first thing that is wrong with it there. */
    function news(before: Trip, trip: Trip, [first]: readonly Warning[]): Toast {
      const date = format.date(trip.date);
      const change = trip.truckId ? 'assigned' : 'unassigned';
      const redated = trip.date !== before.date && trip.truckId === before.truckId;
      const message = t(`dispatch.moves.${trip.phase}.${redated ? 'redated' : change}`, {
        number: trip.job.number,
        truck: names.truck(trip.truckId),
        date,
      });
      if (first) return { tone: 'warning', message, detail: warningLine(first) };
      const newDate = trip.date !== before.date && !redated && date;
      return { message, detail: [newDate, window(trip), crew(trip)].filter(Boolean).join(' · ') };
    }

    return {
      ...names,
      warning,
      warningLines,
      crew,
      window,
      name,
      phase,
      status,
      progress,
      summary,
      news,
    };
  }, [t, format, names]);
}

export type TripWords = ReturnType<typeof useTripWords>;
