import type { Phase } from '../../../../domain/field/entry';
import type { Tag } from '../../../../domain/field/scanning';
import type { WorkItem } from '../../../../domain/field/work';
import type { Job } from '../../../../domain/jobs/job';
import type { Scanner } from '../../../hooks/useScanner';
import { ConditionSheet } from '../../evidence/ConditionSheet';
import { PhotoCamera } from '../../evidence/PhotoCamera';
import { AbsentSheet } from './AbsentSheet';
import { AddItemSheet } from './AddItemSheet';
import { TypeCodeSheet } from './TypeCodeSheet';

/** Something done in a sheet, after which scanning goes on. */
export type Errand =
  | { kind: 'type' }
  | { kind: 'add'; tag: Tag | null }
  | { kind: 'absent'; items: readonly WorkItem[]; onSaved?: () => void }
  | { kind: 'photo' | 'condition'; itemId: string };

/** What every part of Item scan works with. */
export interface ScanTools {
  phase: Phase;
  scanner: Scanner;
  onErrand: (errand: Errand) => void;
}

interface ErrandSheetProps extends ScanTools {
  job: Job;
  errand: Errand;
  onClose: () => void;
}

export function ErrandSheet({ job, phase, scanner, errand, onClose }: ErrandSheetProps) {
  if (errand.kind === 'type') return <TypeCodeSheet onCode={scanner.type} onClose={onClose} />;
  if (errand.kind === 'add')
    return <AddItemSheet job={job} tag={errand.tag} onAdd={scanner.add} onClose={onClose} />;
  if (errand.kind === 'absent')
    return (
      <AbsentSheet
        jobId={job.id}
        phase={phase}
        items={errand.items}
        preselected
        onSaved={errand.onSaved}
        onClose={onClose}
      />
    );
  const item = job.items.find(({ id }) => id === errand.itemId);
  const Evidence = errand.kind === 'photo' ? PhotoCamera : ConditionSheet;
  return item ? <Evidence job={job} phase={phase} item={item} onClose={onClose} /> : null;
}
