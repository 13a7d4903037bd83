import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { linesOf } from '../../../../domain/field/lines';
import { space } from '../../../constants/tokens';
import { useDevice } from '../../../context/DeviceProvider';
import { useIsOverlayOpen } from '../../../context/OverlayProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useScanner } from '../../../hooks/useScanner';
import { useValueAfterPaint } from '../../../hooks/useValueAfterPaint';
import { Column, Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import type { GuidedProps } from '../StepProps';
import { InventoryPanel } from './InventoryPanel';
import { LineSheet } from './LineSheet';
import { ScanProgress } from './ScanProgress';
import { ScanResultCard } from './ScanResultCard';
import { ErrandSheet, type Errand } from './ErrandSheet';
import { Viewfinder } from './Viewfinder';
import { useWizardLayout } from '../useWizardLayout';

/** The line whose items are open in a sheet. The guide opens it too. */
export interface ShownLine {
  lineKey: string | null;
  onShowLine: (key: string | null) => void;
}

/** The camera beside the inventory. A phone shows one of the two at a time. */
export function ScanStep({ lineKey, onShowLine, ...guided }: GuidedProps & ShownLine) {
  const { job, phase, guide } = guided;
  const { t } = useTranslation();
  const { isCompact, isPhoneLandscape } = useWizardLayout();
  const { KeyboardScanner, keepAwake, prepareScanSignals } = useDevice();
  const { scanner, result } = useScanner(job.id, phase);
  const [errand, setErrand] = useState<Errand | null>(null);
  const [view, setView] = useState<'camera' | 'list'>('camera');
  const isInFront = useIsFocused();
  const isListening = !useIsOverlayOpen() && isInFront;
  useEffect(() => keepAwake(), [keepAwake]);
  useEffect(() => {
    prepareScanSignals();
  }, [prepareScanSignals]);

  // The result and the count are painted first, and the list a frame later.
  const listedItems = useValueAfterPaint(guide.work.items);
  const lines = useMemo(() => linesOf(listedItems), [listedItems]);
  const openLine = lines.find(({ key }) => key === lineKey);
  // A line goes with its last item, and must not spring open if it comes back.
  useEffect(() => {
    if (!openLine) onShowLine(null);
  }, [openLine, onShowLine]);

  const showsCamera = !isCompact || view === 'camera';
  const tools = { phase, scanner, onErrand: setErrand };
  const resultCard = result && <ScanResultCard {...tools} result={result} />;
  const errandSheet = errand && (
    <ErrandSheet {...tools} job={job} errand={errand} onClose={() => setErrand(null)} />
  );

  const progressRow = isCompact && (
    <ScanProgress {...guided} small>
      <Button
        size="touch"
        variant="outline"
        icon={showsCamera ? 'list-outline' : 'scan-outline'}
        label={t(showsCamera ? 'pickup.scan.list' : 'pickup.scan.camera')}
        onPress={() => setView(showsCamera ? 'list' : 'camera')}
      />
    </ScanProgress>
  );

  return (
    <Column fill gap="sm" padding="lg" style={isCompact && styles.tight}>
      {!isPhoneLandscape && progressRow}
      <Row fill gap="lg" align="stretch">
        {showsCamera && (
          <Viewfinder
            // A phone runs one camera at a time.
            isOn={isInFront && errand?.kind !== 'photo' && errand?.kind !== 'condition'}
            result={result}
            onCode={isListening ? (code) => void scanner.scan(code, 'camera') : undefined}
            onType={() => setErrand({ kind: 'type' })}
          >
            {!isPhoneLandscape && resultCard}
          </Viewfinder>
        )}
        {(!isCompact || view === 'list') && (
          <InventoryPanel
            {...tools}
            lines={lines}
            onShowLine={onShowLine}
            style={isCompact ? styles.whole : styles.beside}
          >
            {!isCompact && <ScanProgress {...guided} />}
          </InventoryPanel>
        )}
        {isPhoneLandscape && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.beside}>
            <Column gap="sm">
              {progressRow}
              {resultCard}
            </Column>
          </ScrollView>
        )}
      </Row>
      {!showsCamera && !isPhoneLandscape && resultCard}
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
  tight: { paddingVertical: space.sm },
  whole: { flex: 1 },
  beside: { flexGrow: 0, width: '41%', minWidth: 280, maxWidth: 440 },
});
