import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import type { Undo } from '../../hooks/useMoveJobs';
import { Button } from '../ui/Button';
import type { BoardProps } from './cards/cardProps';
import { DaySheetsSheet } from './DaySheetsSheet';
import { DaysOffSheet } from './people/DaysOffSheet';

/** `board` is absent until the schedule has been read. */
export function BoardActions({ board, undo }: { board?: BoardProps; undo?: Undo }) {
  const { t } = useTranslation();
  const hasRoomForWords = useLayout().size === 'tablet';
  const daysOff = useDisclosure();
  const printing = useDisclosure();
  return (
    <>
      <Button
        iconOnly
        variant="quiet"
        icon="arrow-undo-outline"
        label={t('dispatch.toolbar.undo')}
        disabled={!undo}
        onPress={undo}
      />
      <Button
        iconOnly={!hasRoomForWords}
        variant="quiet"
        icon="print-outline"
        label={t('dispatch.daySheets.title')}
        disabled={!board}
        onPress={printing.open}
      />
      <Button
        iconOnly={!hasRoomForWords}
        variant="quiet"
        icon="person-remove-outline"
        label={t('dispatch.daysOff.title')}
        disabled={!board}
        onPress={daysOff.open}
      />
      {board && printing.isOpen && <DaySheetsSheet {...board} onClose={printing.close} />}
      {board && daysOff.isOpen && <DaysOffSheet {...board} onClose={daysOff.close} />}
    </>
  );
}
