import type { Estimate } from '../../domain/estimates/estimate';
import type { EstimateForm } from '../../domain/estimates/form';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDevice } from '../context/DeviceProvider';
import { NEW_ESTIMATE } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDraft, useDrafts, useDraftValue } from './useDraft';

/** What was typed into the editor and has not been saved. */
export interface UnsavedEstimate {
  /** The estimate's, or one of its own if there is no estimate yet. */
  id: string;
  values: EstimateForm;
  /** The estimate as it stood at the first change, so that a colleague's newer one conflicts. */
  opened?: Estimate;
  changedAt: number;
}

const PREFIX = 'estimate/';

export const useEstimateDraft = (id: string) => useDraft<UnsavedEstimate>(PREFIX + id);
export const useUnsavedEstimate = (id: string) => useDraftValue<UnsavedEstimate>(PREFIX + id);

const newestFirst = (drafts: Record<string, unknown>) =>
  Object.entries(drafts)
    .flatMap(([key, draft]) => (key.startsWith(PREFIX) && draft ? (draft as UnsavedEstimate) : []))
    .sort((a, b) => b.changedAt - a.changedAt);

export const useUnsavedEstimateIds = (): string[] =>
  useStore(
    useDrafts().store,
    useShallow((drafts) => newestFirst(drafts).map(({ id }) => id)),
  );

/** Ways into the editor for an estimate that does not exist yet. */
export function useNewEstimate() {
  const drafts = useDrafts();
  const device = useDevice();
  const { openTab } = useAppNavigation();
  return {
    /** The id of the one last left half typed, for this customer if one is named, or a fresh id. */
    resumeOrBegin: (customerId?: string): string =>
      newestFirst(drafts.store.getState()).find(
        ({ opened, values }) => !opened && (!customerId || values.customerId === customerId),
      )?.id ?? device.newId(),

    /** Opens a blank one, or one that starts from `values`. */
    open(values?: EstimateForm): void {
      const id = device.newId();
      if (values) void drafts.save(PREFIX + id, { id, values, changedAt: Date.now() });
      openTab('EstimateEditor', { estimateId: NEW_ESTIMATE, draft: id });
    },
  };
}
