import { StyleSheet, View } from 'react-native';
import type { ImportProgress, ImportReport } from '../../../domain/customerImport/report';
import { widths } from '../../constants/tokens';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useCustomerImport } from '../../hooks/useCustomerImport';
import { Columns } from '../primitives/Columns';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { PickerField } from '../ui/fields/PickerField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { ProgressBar } from '../ui/ProgressBar';
import { EmptyState } from '../ui/states/EmptyState';
import { Bone, Skeleton } from '../ui/states/Skeleton';
import { PreviewParts, ReadingChoice } from './PreviewParts';
import { SkippedRows } from './SkippedRows';

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    file,
    options,
    preview,
    isReading,
    progress,
    report,
    failure,
    chooseFile,
    changeOptions,
    start,
  } = useCustomerImport();

  function body() {
    if (report) return <Outcome {...report} />;
    if (progress) return <Saving {...progress} />;
    if (!file) {
      return (
        <EmptyState
          icon="document-text-outline"
          title={t('customerImport.choose.title')}
          message={t('customerImport.choose.message')}
          action={{
            icon: 'folder-open-outline',
            label: t('customerImport.choose.action'),
            onPress: chooseFile,
          }}
        />
      );
    }
    const reading = preview && { preview, options, onChange: changeOptions };
    return (
      <>
        <Columns shares={[3, 2]}>
          <PickerField
            icon="document-text-outline"
            label={t('customerImport.file')}
            text={file.name}
            placeholder=""
            caption={t('common.actions.change')}
            onPress={chooseFile}
          />
          {reading && <ReadingChoice {...reading} />}
        </Columns>
        {reading && <PreviewParts {...reading} />}
        {!reading && isReading && (
          <Skeleton>
            <Bone width="70%" height={44} />
            <Bone height={240} />
          </Skeleton>
        )}
      </>
    );
  }

  function mainAction() {
    if (report) return { label: t('common.actions.done'), onPress: onClose };
    if (file && failure)
      return { label: t('common.actions.retry'), onPress: () => changeOptions({}) };
    if (!preview) return undefined;
    const count = preview.customerCount;
    return {
      label: t('customerImport.start', { count, number: format.number(count) }),
      disabled: count === 0,
      busy: isReading || progress !== undefined,
      onPress: start,
    };
  }

  const action = mainAction();
  return (
    <Sheet
      wide
      tall
      icon="push-outline"
      title={t('customerImport.title')}
      header={<FailureNotice failure={failure} />}
      footer={action && <Button fill {...action} />}
      dirty={options.columns !== undefined && !progress && !report}
      onClose={onClose}
    >
      {body()}
    </Sheet>
  );
}

function Saving({ saved, total }: ImportProgress) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EmptyState
      icon="people-outline"
      title={t('customerImport.saving')}
      message={t('customerImport.saved', {
        saved: format.number(saved),
        total: format.number(total),
      })}
    >
      <View style={styles.bar}>
        <ProgressBar label={t('customerImport.saving')} value={saved} max={total} />
      </View>
    </EmptyState>
  );
}

function Outcome({ customers: { length: count }, duplicates, problems }: ImportReport) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Notice
        tone="success"
        title={t('customerImport.done', { count, number: format.number(count) })}
        message={problems.length > 0 ? t('customerImport.mend') : undefined}
      />
      <SkippedRows title={t('customerImport.parts.problems')} rows={problems} color="danger" />
      <SkippedRows title={t('customerImport.parts.duplicates')} rows={duplicates} />
    </>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%', maxWidth: widths.dialog } });
