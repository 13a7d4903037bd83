import { useState } from 'react';
import {
  ENCODINGS,
  type ImportOptions,
  type ImportPreview,
} from '../../../domain/customerImport/report';
import { problem } from '../../../domain/problems';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Caption } from '../primitives/Text';
import { Avatar } from '../ui/Avatar';
import { Select } from '../ui/fields/Select';
import { FilterPills } from '../ui/FilterPills';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { ColumnMatches } from './ColumnMatches';
import { SkippedRows } from './SkippedRows';

interface PreviewProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

/** A workbook's sheet, or a text file's encoding. Either changes what the columns are. */
export function ReadingChoice({ preview, options, onChange }: PreviewProps) {
  const { t } = useTranslation();
  return preview.sheet ? (
    <Select
      label={t('customerImport.sheet')}
      options={preview.sheets.map((name) => ({ value: name, label: name }))}
      value={options.sheet ?? preview.sheet}
      onChange={(sheet) => onChange({ sheet, columns: undefined })}
    />
  ) : (
    <Select
      label={t('customerImport.encoding')}
      options={ENCODINGS.map((value) => ({ value, label: t(`customerImport.encodings.${value}`) }))}
      value={options.encoding}
      onChange={(encoding) => onChange({ encoding, columns: undefined })}
    />
  );
}

const PARTS = ['columns', 'customers', 'duplicates', 'problems'] as const;

export function PreviewParts({ preview, options, onChange }: PreviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [part, setPart] = useState<(typeof PARTS)[number]>('columns');
  const { obstacle, columns, customerCount, duplicates, problems, ignored } = preview;

  const matches = columns.length > 0 && (
    <ColumnMatches
      columns={columns}
      chosen={options.columns}
      onChange={(roles) => onChange({ columns: roles })}
    />
  );
  if (obstacle) {
    return (
      <>
        <Notice tone="danger" message={format.problem(problem(obstacle.code, obstacle.values))} />
        {matches}
      </>
    );
  }

  const counts = {
    columns: undefined,
    customers: customerCount,
    duplicates: duplicates.length,
    problems: problems.length,
  };
  return (
    <>
      <FilterPills
        label={t('customerImport.parts.label')}
        options={PARTS.map((value) => ({
          value,
          label: t(`customerImport.parts.${value}`),
          count: counts[value],
        }))}
        value={part}
        onChange={setPart}
      />
      {part === 'columns' && problems.length > 0 && (
        <Notice
          tone="warning"
          message={t('customerImport.problemCount', {
            count: problems.length,
            number: format.number(problems.length),
          })}
          action={{ label: t('customerImport.seeWhy'), onPress: () => setPart('problems') }}
        />
      )}
      {part === 'columns' && matches}
      {counts[part] === 0 && (
        <Notice
          tone="neutral"
          message={t(
            part === 'customers' ? 'customerImport.noneNew' : 'customerImport.noneSkipped',
          )}
        />
      )}
      {part === 'customers' && customerCount > 0 && <FirstCustomers {...preview} />}
      {part === 'duplicates' && (
        <SkippedRows title={t('customerImport.leftOut')} rows={duplicates} />
      )}
      {part === 'problems' && (
        <>
          <SkippedRows title={t('customerImport.leftOut')} rows={problems} color="danger" />
          <SkippedRows title={t('customerImport.ignored')} rows={ignored} />
        </>
      )}
    </>
  );
}

function FirstCustomers({ customers, customerCount }: ImportPreview) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = customerCount - customers.length;
  return (
    <>
      <RowGroup>
        {customers.map(({ name, phone, email, notes }, at) => (
          <ListRow
            key={at}
            leading={<Avatar name={name} size={36} />}
            title={name}
            caption={[phone, email, ...notes.split('\n', 3)].filter(Boolean).join(' · ')}
          />
        ))}
      </RowGroup>
      {count > 0 && (
        <Caption>{t('customerImport.andMore', { count, number: format.number(count) })}</Caption>
      )}
    </>
  );
}
