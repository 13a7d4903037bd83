import { PHASES, type Phase } from '../../domain/field/entry';
import { useTranslation } from '../context/TranslationProvider';
import { FOR_PRINT } from '../localization/languages';

const PRESET_KEYS = {
  pickup: ['kept', 'gone', 'noRoom', 'unsafe'],
  delivery: ['notOnTruck', 'leftBehind', 'inStorage'],
} as const;

/** A preset reason is stored in English, for the documents, and shown in the user's language. */
export function useAbsenceReasons() {
  const { t } = useTranslation();
  const listPresets = (phase: Phase) =>
    PRESET_KEYS[phase].map((key) => ({
      label: t(`pickup.absence.${key}`),
      reason: t(`pickup.absence.${key}`, FOR_PRINT),
    }));
  const translateReason = (reason: string): string =>
    PHASES.flatMap(listPresets).find((preset) => preset.reason === reason)?.label ?? reason;
  return { listPresets, translateReason };
}
