import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import {
  estimateFieldsSchema,
  inventorySizeSchema,
  type EstimateLine,
} from '../../domain/estimates/estimate';
import { addLine, replaceLine } from '../../domain/estimates/inventory';
import { useFormat } from '../context/FormatProvider';
import { useToast } from '../context/ToastProvider';
import { useTranslation } from '../context/TranslationProvider';
import type { EstimateFormHandle } from './useEstimateForm';

/** The inventory in the editor, and ways to change it that refuse to pass a limit. */
export function useEstimateLines(form: EstimateFormHandle) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { control, getValues, setValue } = form;

  const actions = useMemo(() => {
    /** Gives whether the change was taken. */
    function change(how: (lines: EstimateLine[]) => EstimateLine[]): boolean {
      const previousLines = getValues('lines');
      const lines = how(previousLines);
      // Parsing 500 unchanged lines would delay each keystroke.
      const changedLines = lines.filter((line, index) => line !== previousLines[index]);
      const error =
        estimateFieldsSchema.shape.lines.safeParse(changedLines).error ??
        inventorySizeSchema.safeParse(lines).error;
      const refusal = error?.issues[0];
      if (refusal) {
        const detail = format.problem(refusal.message);
        toast.show({ tone: 'danger', message: t('estimates.inventory.notAdded'), detail });
      } else setValue('lines', lines);
      return !refusal;
    }
    const add = (added: readonly EstimateLine[]) => change((lines) => added.reduce(addLine, lines));

    return {
      add,
      replace: (line: EstimateLine) => change((lines) => replaceLine(lines, line)),
      /** `message` says what went, beside an Undo. */
      remove(removed: readonly EstimateLine[], message: string) {
        const ids = new Set(removed.map(({ id }) => id));
        change((lines) => lines.filter(({ id }) => !ids.has(id)));
        const undo = { label: t('common.actions.undo'), onPress: () => add(removed) };
        toast.show({ tone: 'neutral', message, action: undo });
      },
    };
  }, [getValues, setValue, format, toast, t]);

  return { lines: useWatch({ control, name: 'lines' }), actions };
}

export type LineActions = ReturnType<typeof useEstimateLines>['actions'];
