import { lazy, Suspense, useState } from 'react';
import { labelSheets } from '../../../documents/labelSheets';
import { labelsOnPage } from '../../../domain/labels/stock';
import { useDevice } from '../../context/DeviceProvider';
import { useToast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { Columns } from '../primitives/Columns';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import type { ImageOrder } from './ImagePress';
import type { LabelRun } from './useLabelRun';

// In a browser it brings a whole page renderer along.
const ImagePress = lazy(() => import('./ImagePress'));

export function LabelActions({ jobNumber, run }: { jobNumber: number; run: LabelRun }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const toast = useToast();
  const { busy, attempt } = useAttempt();
  const [order, setOrder] = useState<ImageOrder | null>(null);
  const { pages, stock, faces } = run;
  const name = t('labels.fileName', { number: jobNumber });
  const disabled = faces.length === 0;

  function print() {
    run.renewSpares();
    void attempt(async () =>
      sharing.print({ name, html: await labelSheets(name, pages, stock), page: stock.page }),
    );
  }

  function makeImages() {
    run.renewSpares();
    setOrder({ name, pages, stock });
  }

  return (
    <Columns gap="sm" shares={[2, 3]}>
      <Column>
        <Text variant="subtitle">{t('labels.count', { count: faces.length })}</Text>
        {!order && (
          <Caption>
            {labelsOnPage(stock) > 1
              ? t('labels.sheets', { count: pages.length })
              : t('labels.onRoll')}
          </Caption>
        )}
        <Suspense>
          {order && (
            <ImagePress
              {...order}
              onMade={(file) => {
                setOrder(null);
                void attempt(() => sharing.shareFile(file));
              }}
              onFailure={() => {
                setOrder(null);
                toast.show({ tone: 'danger', message: t('labels.imagesFailed') });
              }}
            />
          )}
        </Suspense>
      </Column>
      <Row gap="sm">
        {order ? (
          <Button
            fill
            variant="outline"
            label={t('common.actions.cancel')}
            onPress={() => setOrder(null)}
          />
        ) : (
          <Button
            fill
            variant="outline"
            icon="share-outline"
            label={t('labels.share')}
            disabled={disabled}
            onPress={makeImages}
          />
        )}
        <Button
          fill
          icon="print-outline"
          label={t('labels.print')}
          busy={busy}
          disabled={disabled}
          onPress={print}
        />
      </Row>
    </Columns>
  );
}
