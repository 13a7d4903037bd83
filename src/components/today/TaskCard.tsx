import type { ReactElement } from 'react';
import { MOST_OF_A_KIND } from '../../../domain/today/looseEnds';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';
import { SectionCard, type SectionHeadingProps } from '../ui/SectionCard';

const ROWS_AT_FIRST = 4;

/** One kind of thing that waits, with its first few rows in view. */
export function TaskCard({ rows, ...heading }: SectionHeadingProps & { rows: ReactElement[] }) {
  const { t } = useTranslation();
  const rest = useDisclosure();
  const shown = rest.isOpen ? rows : rows.slice(0, ROWS_AT_FIRST);
  const count = rows.length < MOST_OF_A_KIND ? String(rows.length) : `${rows.length}+`;
  return (
    <SectionCard {...heading} trailing={<Pill tone={heading.tone} label={count} />}>
      <RowGroup>{shown}</RowGroup>
      {shown.length < rows.length && (
        <Button
          variant="link"
          label={t('today.showMore', { count: rows.length - shown.length })}
          onPress={rest.open}
        />
      )}
    </SectionCard>
  );
}
