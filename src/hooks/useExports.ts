import type { Period, ReportName } from '../../domain/reports/report';
import { useDevice } from '../context/DeviceProvider';
import { Unreachable } from '../services/errors';
import { locateArchive, locateCsv } from '../services/exports';
import { useOnlineCall } from './useOnlineCall';
import { useToday } from './useToday';

export type CsvSource = 'customers' | 'estimates' | 'jobs' | `reports/${ReportName}`;

const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' };

/** A browser downloads each file, and a phone offers to share it. */
export function useExports() {
  const { sharing } = useDevice();
  const today = useToday();
  const csvAt = useOnlineCall(locateCsv);
  const archiveAt = useOnlineCall(locateArchive);

  const save = (name: string, type: keyof typeof MIME_TYPES, place: { url: string }) =>
    sharing
      .shareDownload({ ...place, name: `${name}.${type}`, mimeType: MIME_TYPES[type] })
      .catch(() => Promise.reject(new Unreachable()));

  return {
    /** The file name carries the filter's period if it has one, and otherwise today's date. */
    async saveCsv(source: CsvSource, filter: Partial<Period>) {
      const dates = filter.from && filter.to ? `${filter.from}-to-${filter.to}` : today;
      return save(`${source.replace('/', '-')}-${dates}`, 'csv', await csvAt(source, filter));
    },
    saveArchive: async () => save(`ladewell-${today}`, 'zip', await archiveAt()),
  };
}
