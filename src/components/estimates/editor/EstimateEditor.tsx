import { useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { Company } from '../../../../domain/accounts/company';
import type { Estimate, EstimateFields } from '../../../../domain/estimates/estimate';
import { priceOf } from '../../../../domain/estimates/price';
import { changedSinceSent } from '../../../../domain/estimates/states';
import { useConfirm } from '../../../context/DialogProvider';
import { useFormat } from '../../../context/FormatProvider';
import { useToast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useNewEstimate } from '../../../hooks/useEstimateDrafts';
import { useEstimateForm, type EstimateFormSource } from '../../../hooks/useEstimateForm';
import { useEditor } from '../../../hooks/useEditor';
import { estimateEdits } from '../../../sync/edits/estimateEdits';
import { Column } from '../../primitives/Flex';
import type { ButtonProps } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { EstimateFrame } from '../EstimateFrame';
import { EstimateStanding } from '../EstimateStanding';
import { PreviewSheet } from '../PreviewSheet';
import { DeclineSheet } from './DeclineSheet';
import { EditorHeader } from './EditorHeader';
import { FeesSheet } from './FeesSheet';
import { InventoryCard } from './InventoryCard';
import { LiveTotal, PriceFields } from './PriceFields';
import { MoveCard } from './MoveCard';
import { SendSheet } from './SendSheet';

interface EstimateEditorProps extends Omit<EstimateFormSource, 'rates'> {
  company: Company;
  /** The rep asked for a new estimate, so is told if this is one left half typed instead. */
  expectsBlank: boolean;
  onCreated: (estimateId: string) => void;
}

type Step = { name: 'send' | 'decline' | 'preview'; fields: EstimateFields };

export function EstimateEditor({
  company,
  expectsBlank,
  onCreated,
  ...source
}: EstimateEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const editor = useEditor();
  const newEstimate = useNewEstimate();
  const fees = useDisclosure();
  const { attempt, busy } = useAttempt();
  const { form, unsaved, wasResumed, save, discard } = useEstimateForm({
    ...source,
    rates: company,
  });
  const [step, setStep] = useState<Step | null>(null);
  const { estimate } = source;
  const closeStep = () => setStep(null);

  const scrollRef = useRef<ScrollView>(null);
  const inventoryOffset = useRef(0);
  const scrollToInventory = useCallback(
    () => scrollRef.current?.scrollTo({ y: inventoryOffset.current }),
    [],
  );

  const ifComplete = (next: (fields: EstimateFields) => void) => () =>
    void form.handleSubmit(
      (fields) => next(fields),
      // A date cannot take the focus, which is what brings other fields into view.
      ({ moveDate }) =>
        toast.show({
          tone: 'warning',
          message: t('estimates.incomplete'),
          detail: moveDate && t('estimates.move.dateNeeded'),
        }),
    )();
  const begin = (name: Step['name']) => ifComplete((fields) => setStep({ name, fields }));

  const saveAnd = (fields: EstimateFields, then: (saved: Estimate) => unknown) =>
    attempt(async () => {
      const saved = await save(fields);
      if (!estimate) onCreated(saved.id);
      await then(saved);
      closeStep();
    });

  const saveOnly = ifComplete((fields) =>
    saveAnd(fields, () => toast.show({ tone: 'success', message: t('estimates.saved') })),
  );

  const accept = ifComplete(async (fields) => {
    const isSure = await confirm({
      title: t('estimates.accept.title'),
      message: t('estimates.accept.message', {
        date: format.fullDate(fields.moveDate),
        total: format.money(priceOf(fields).total),
      }),
      confirmLabel: t('estimates.accept.confirm'),
    });
    if (isSure) await saveAnd(fields, (saved) => editor.change(estimateEdits.accept, saved, {}));
  });

  const lesser = { variant: 'outline', disabled: busy } as const;
  const saving = { ...lesser, icon: 'save-outline', onPress: saveOnly } as const;
  const actions: ButtonProps[] =
    estimate?.status === 'sent'
      ? [
          unsaved === 'none'
            ? { ...lesser, label: t('estimates.actions.decline'), onPress: begin('decline') }
            : { ...saving, label: t('estimates.actions.saveChanges') },
          { icon: 'checkmark', label: t('estimates.actions.accept'), onPress: accept },
        ]
      : [
          { ...saving, label: t('estimates.actions.saveDraft') },
          {
            icon: 'paper-plane-outline',
            label: t('estimates.actions.markSent'),
            onPress: begin('send'),
          },
        ];

  return (
    <EstimateFrame
      header={
        <EditorHeader
          estimate={estimate}
          unsaved={unsaved}
          onPreview={begin('preview')}
          onSendAgain={begin('send')}
          onDuplicate={() => newEstimate.open(form.getValues())}
          onDiscard={discard}
        />
      }
      price={<PriceFields form={form} rates={company} onNameFees={fees.open} />}
      priceAction={{ label: t('estimates.fees.open'), onPress: fees.open }}
      total={<LiveTotal control={form.control} rates={company} />}
      actions={actions}
      scrollRef={scrollRef}
    >
      <Column
        gap="md"
        onLayout={({ nativeEvent }) => (inventoryOffset.current = nativeEvent.layout.height)}
      >
        {estimate && <EstimateStanding estimate={estimate} />}
        {estimate && changedSinceSent(estimate) && (
          <Notice
            message={t('estimates.standing.revised')}
            action={{ label: t('estimates.actions.sendAgain'), onPress: begin('send') }}
          />
        )}
        {expectsBlank && wasResumed && unsaved !== 'none' && (
          <Notice
            message={t('estimates.unsaved.resumed')}
            action={{
              label: t('estimates.unsaved.startAnother'),
              onPress: () => newEstimate.open(),
            }}
          />
        )}
        <MoveCard control={form.control} />
      </Column>
      <InventoryCard form={form} onScrollIntoView={scrollToInventory} />

      {fees.isOpen && <FeesSheet form={form} onClose={fees.close} />}
      {step?.name === 'preview' && (
        <PreviewSheet
          estimate={estimate && unsaved === 'none' ? estimate : step.fields}
          company={company}
          onClose={closeStep}
        />
      )}
      {step?.name === 'send' && (
        <SendSheet
          estimate={step.fields}
          busy={busy}
          onSend={(emailTo) =>
            saveAnd(step.fields, (saved) => editor.change(estimateEdits.send, saved, { emailTo }))
          }
          onClose={closeStep}
        />
      )}
      {step?.name === 'decline' && (
        <DeclineSheet
          busy={busy}
          onDecline={(reason) =>
            saveAnd(step.fields, (saved) => editor.change(estimateEdits.decline, saved, { reason }))
          }
          onClose={closeStep}
        />
      )}
    </EstimateFrame>
  );
}
