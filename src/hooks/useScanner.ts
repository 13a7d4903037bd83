import { useMemo, useState } from 'react';
import type { Fact, Phase } from '../../domain/field/entry';
import type { ScanMethod } from '../../domain/field/handling';
import { backAtWork } from '../../domain/field/breaks';
import {
  addedFacts,
  readCode,
  readTyped,
  scannedFacts,
  undoScanFacts,
  unscannedFacts,
  withdrawnFacts,
  type Reading,
  type Tag,
} from '../../domain/field/scanning';
import type { Item, ItemFields } from '../../domain/jobs/item';
import { useDevice } from '../context/DeviceProvider';
import type { ScanSignal } from '../device/Device';
import { oneAtATime } from '../sync/storage/oneAtATime';
import { useFieldWork } from './useFieldWork';
import { useRecordFacts } from './useRecordFacts';

type Named = Pick<Item, 'id' | 'name' | 'room' | 'number'> & Partial<Pick<Item, 'condition'>>;

type Outcome =
  | { kind: 'counted' | 'added'; items: readonly Named[]; method: ScanMethod; undo: Fact[] }
  | { kind: 'repeat' | 'unexpected'; items: readonly Named[]; method: ScanMethod }
  | { kind: 'undone'; items: readonly Named[] }
  | { kind: 'otherJob'; jobNumber: number }
  | { kind: 'unknown'; tag: Tag };

/** `serial` tells one result from the next, even when both say the same. */
export type ScanResult = Outcome & { serial: number };

const SIGNALS: Record<Outcome['kind'], ScanSignal | null> = {
  counted: 'counted',
  added: 'counted',
  repeat: 'repeat',
  otherJob: 'otherJob',
  unknown: 'unknown',
  unexpected: 'unknown',
  undone: null,
};

/** Counts items by any means. A result is shown and sounded only once it is on the disk. */
export function useScanner(jobId: string, phase: Phase) {
  const { signalScan, newId } = useDevice();
  const { current } = useFieldWork(jobId, phase);
  const record = useRecordFacts(jobId, phase);
  const [result, setResult] = useState<ScanResult | null>(null);
  // Each code is read against the job as the one before left it.
  const [inTurn] = useState(oneAtATime);

  // Memoized, so that a scan does not re-render the inventory rows that hold it.
  const scanner = useMemo(() => {
    function show(outcome: Outcome) {
      setResult((last) => ({ ...outcome, serial: (last?.serial ?? 0) + 1 }));
      const signal = SIGNALS[outcome.kind];
      if (signal) signalScan(signal);
    }

    async function store(facts: readonly Fact[], outcome: Outcome): Promise<boolean> {
      const isStored = await record([...backAtWork(current()[phase]), ...facts]);
      if (isStored) {
        show(outcome);
      } else {
        setResult(null);
        signalScan('unknown');
      }
      return isStored;
    }

    function count(chosen: readonly Named[], method: ScanMethod) {
      const { items: listed, removedItems } = current();
      const ids = new Set(chosen.map(({ id }) => id));
      const items = [...listed, ...removedItems].filter(({ id }) => ids.has(id));
      const undo = undoScanFacts(items, phase);
      return store(scannedFacts(items, method), { kind: 'counted', items, method, undo });
    }

    async function answer(reading: Reading, method: ScanMethod) {
      if (reading.kind === 'otherJob') show(reading);
      else if (reading.kind === 'unknown')
        show({ kind: 'unknown', tag: { code: reading.code, method } });
      else if (reading.kind === 'expected') await count([reading.item], method);
      else show({ kind: reading.kind, items: [reading.item], method });
    }

    return {
      dismiss: () => setResult(null),
      scan: (code: string, method: ScanMethod) =>
        inTurn(() => answer(readCode(current(), phase, code), method)),
      type: (text: string) => inTurn(() => answer(readTyped(current(), phase, text), 'typed')),
      tick: (items: readonly Named[], method: ScanMethod = 'manual') =>
        inTurn(() => count(items, method)),
      /** With no facts given, the items go back among those to scan. */
      undo: (items: readonly Named[], facts = unscannedFacts(items)) =>
        inTurn(() => store(facts, { kind: 'undone', items })),
      add: (fields: ItemFields & { qty: number }, tag: Tag | null) =>
        inTurn(() => {
          const facts = addedFacts(current(), fields, tag, newId);
          const items = facts.map((fact) => ({ ...fact, id: fact.itemId }));
          const method = tag?.method ?? 'manual';
          return store(facts, { kind: 'added', items, method, undo: withdrawnFacts(items) });
        }),
    };
  }, [current, inTurn, newId, phase, record, signalScan]);

  return { scanner, result };
}

export type Scanner = ReturnType<typeof useScanner>['scanner'];
