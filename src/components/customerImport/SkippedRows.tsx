import { useState } from 'react';
import type { SkippedRow } from '../../../domain/customerImport/report';
import { problem } from '../../../domain/problems';
import type { ColorRole } from '../../constants/palette';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Column } from '../primitives/Flex';
import { Button } from '../ui/Button';
import { GroupLabel } from '../ui/GroupLabel';
import { ListRow } from '../ui/ListRow';
import { NumberTag } from '../ui/NumberTag';
import { RowGroup } from '../ui/RowGroup';

const ROWS_A_STEP = 50;

interface SkippedRowsProps {
  title: string;
  rows: readonly SkippedRow[];
  color?: ColorRole;
}

export function SkippedRows({ title, rows, color }: SkippedRowsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(ROWS_A_STEP);
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      <GroupLabel title={title} caption={format.number(rows.length)} />
      <RowGroup>
        {rows.slice(0, shown).map(({ row, name, phone, problem: why }) => (
          <ListRow
            key={`${row} ${name}`}
            title={name || phone || t('customerImport.noName')}
            caption={format.problem(problem(why.code, why.values))}
            captionColor={color}
            trailing={<NumberTag value={t('customerImport.row', { number: row })} />}
          />
        ))}
      </RowGroup>
      {rows.length > shown && (
        <Button
          variant="link"
          label={t('customerImport.showMore')}
          onPress={() => setShown(shown + ROWS_A_STEP)}
        />
      )}
    </Column>
  );
}
