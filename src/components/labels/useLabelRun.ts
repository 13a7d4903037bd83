import { useMemo, useState } from 'react';
import type { Job } from '../../../domain/jobs/job';
import { facesOf, spareFace } from '../../../domain/labels/face';
import { layOut, STOCKS, type StockName } from '../../../domain/labels/stock';
import { useDevice } from '../../context/DeviceProvider';
import { useDraft, useDraftValue } from '../../hooks/useDraft';

const LAST_STOCK = 'labelStock';

/** What is about to be printed or shared. The stock is remembered from job to job. */
export function useLabelRun(job: Job) {
  const { newId } = useDevice();
  const lastStock = useDraft<StockName>(LAST_STOCK);
  const stockName = useDraftValue<StockName>(LAST_STOCK) ?? 'avery5160';
  const [startAt, setStartAt] = useState(1);
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const [spareIds, setSpareIds] = useState<string[]>([]);
  const setSpares = (length: number) => setSpareIds(Array.from({ length }, () => newId()));

  const stock = STOCKS[stockName];
  const faces = useMemo(
    () => [
      ...facesOf(
        job,
        job.items.filter(({ id }) => !leftOut.has(id)),
      ),
      ...spareIds.map((id) => spareFace(job, id)),
    ],
    [job, leftOut, spareIds],
  );

  return {
    stockName,
    stock,
    startAt,
    leftOut,
    faces,
    spares: spareIds.length,
    pages: layOut(faces, stock, startAt),
    setStartAt,
    setLeftOut,
    setSpares,
    /** A spare that has left the device must never be issued again. */
    renewSpares: () => setSpares(spareIds.length),
    chooseStock(name: StockName) {
      void lastStock.save(name);
      setStartAt(1);
    },
  };
}

export type LabelRun = ReturnType<typeof useLabelRun>;
