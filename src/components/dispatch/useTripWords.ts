import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Warning } from '../../../domain/schedule/Schedule';
import type { Trip } from '../../../domain/schedule/trips';
import { useFormat } from '../../context/FormatProvider';
import type { Toast } from '../../context/ToastProvider';
import { useNames } from '../../hooks/useNames';

/** How trips and their warnings read, on cards, in sheets and in toasts. */
export function useTripWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();

  return useMemo(() => {
    function warning(about: Warning): { title: string; detail: string } {
      switch (about.kind) {
        case 'crew':
        case 'truck': {
          const name = about.kind === 'crew' ? names.person(about.id) : names.truck(about.id);
          const other = { number: about.jobNumber, until: format.time(about.until) };
          return {
            title: t('dispatch.warnings.conflict', { name }),
            detail: t('dispatch.warnings.busy', other),
          };
        }
        case 'timeOff':
          return {
            title: t('dispatch.warnings.timeOff', { name: names.person(about.id) }),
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
            detail: t('dispatch.warnings.noSignInDetail'),
          };
      }
    }

    const warningLine = (about: Warning): string => t('dispatch.warnings.line', warning(about));
    const crew = ({ crewIds }: Trip) => format.list(crewIds.map(names.person));
    const window = ({ windowStart, windowEnd }: Trip) =>
      windowStart && windowEnd
        ? format.window(windowStart, windowEnd)
        : t('dispatch.card.noWindow');

    /** Says where a trip has gone, and the first thing that is wrong with it there. */
    function news(trip: Trip, [first]: readonly Warning[]): Toast {
      const place = { number: trip.job.number, truck: names.truck(trip.truckId) };
      const message = t(`dispatch.moves.${trip.truckId ? 'assigned' : 'unassigned'}`, place);
      if (first) return { tone: 'warning', message, detail: warningLine(first) };
      const facts = [format.date(trip.date), window(trip), crew(trip)];
      return { message, detail: facts.filter(Boolean).join(' · ') };
    }

    return { ...names, warning, warningLine, crew, window, news };
  }, [t, format, names]);
}

export type TripWords = ReturnType<typeof useTripWords>;
