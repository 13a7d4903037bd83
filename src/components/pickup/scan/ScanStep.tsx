import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { linesOf } from '../../../../domain/field/lines';
import { useDevice } from '../../../context/DeviceProvider';
import { useIsOverlayOpen } from '../../../context/OverlayProvider';
import { useLayout } from '../../../hooks/useLayout';
import { useScanner } from '../../../hooks/useScanner';
import { Column, Row } from '../../primitives/Flex';
import { FilterPills } from '../../ui/FilterPills';
import type { GuidedProps } from '../StepProps';
import { InventoryPanel } from './InventoryPanel';
import { LineSheet } from './LineSheet';
import { ScanProgress } from './ScanProgress';
import { ScanResultCard } from './ScanResultCard';
import { ErrandSheet, type Errand } from './ErrandSheet';
import { Viewfinder } from './Viewfinder';

/** The line whose items are open in a sheet. The guide opens it too. */
export interface ShownLine {
  lineKey: string | null;
  onShowLine: (key: string | null) => void;
}

/** The camera beside the inventory. A phone shows one of the two at a time. */
export function ScanStep({ lineKey, onShowLine, ...guided }: GuidedProps & ShownLine) {
  const { job, phase, guide } = guided;
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { KeyboardScanner, keepAwake } = useDevice();
  const scanner = useScanner(job.id, phase);
  const [errand, setErrand] = useState<Errand | null>(null);
  const [view, setView] = useState<'camera' | 'list'>('camera');
  const isInFront = useIsFocused();
  const isListening = !useIsOverlayOpen() && isInFront;
  useEffect(() => keepAwake(), [keepAwake]);

  const lines = useMemo(() => linesOf(guide.work.items), [guide]);
  const openLine = lines.find(({ key }) => key === lineKey);
  // A line goes with its last item, and must not spring open if it comes back.
  useEffect(() => {
    if (!openLine) onShowLine(null);
  }, [openLine, onShowLine]);

  const showsCamera = !isPhone || view === 'camera';
  const tools = { phase, scanner, onErrand: setErrand };
  const result = scanner.result && <ScanResultCard {...tools} result={scanner.result} />;
  const errandSheet = errand && (
    <ErrandSheet {...tools} job={job} errand={errand} onClose={() => setErrand(null)} />
  );

  return (
    <Column fill gap="sm" padding="lg">
      {isPhone && (
        <>
          <ScanProgress {...guided} small />
          <FilterPills<typeof view>
            fill
            label={t('pickup.scan.view')}
            options={[
              { value: 'camera', icon: 'scan-outline', label: t('pickup.scan.camera') },
              { value: 'list', icon: 'list-outline', label: t('pickup.scan.list') },
            ]}
            value={view}
            onChange={setView}
          />
        </>
      )}
      <Row fill gap="lg" align="stretch">
        {showsCamera && (
          <Viewfinder
            // A phone runs one camera at a time.
            isOn={isInFront && errand?.kind !== 'photo' && errand?.kind !== 'condition'}
            result={scanner.result}
            onCode={isListening ? (code) => void scanner.scan(code, 'camera') : undefined}
            onType={() => setErrand({ kind: 'type' })}
          >
            {result}
          </Viewfinder>
        )}
        {(!isPhone || view === 'list') && (
          <InventoryPanel
            {...tools}
            lines={lines}
            onShowLine={onShowLine}
            style={isPhone ? styles.whole : styles.beside}
          >
            {!isPhone && <ScanProgress {...guided} />}
          </InventoryPanel>
        )}
      </Row>
      {!showsCamera && result}
      {isListening && <KeyboardScanner onCode={(code) => void scanner.scan(code, 'typed')} />}
      {openLine ? (
        <LineSheet {...tools} line={openLine} onClose={() => onShowLine(null)}>
          {errandSheet}
        </LineSheet>
      ) : (
        errandSheet
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  beside: { width: '41%', minWidth: 280, maxWidth: 440 },
});
