import { Fragment, type ReactElement } from 'react';
import { useTranslation } from '../../context/TranslationProvider';
import type { ListResult } from '../../hooks/results';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeading, type SectionHeadingProps } from '../ui/SectionCard';
import { ErrorState } from '../ui/states/ErrorState';
import { CardBones, Skeleton } from '../ui/states/Skeleton';

interface CustomerRecordsProps<Row> extends SectionHeadingProps {
  list: ListResult<Row>;
  empty: string;
  renderItem: (row: Row) => ReactElement;
}

/** One customer's estimates or jobs. There are seldom more than a few. */
export function CustomerRecords<Row extends { id: string }>({
  list,
  empty,
  renderItem,
  ...heading
}: CustomerRecordsProps<Row>) {
  const { t } = useTranslation();

  function withoutRows() {
    if (list.failure) return <ErrorState failure={list.failure} onRetry={list.refresh} />;
    return list.loading ? (
      <Skeleton>
        <CardBones />
      </Skeleton>
    ) : (
      <Card>
        <Text color="supporting">{empty}</Text>
      </Card>
    );
  }

  return (
    <Column role="region" aria-label={heading.title} gap="md">
      <SectionHeading {...heading} />
      {list.items.length === 0 && withoutRows()}
      {list.items.map((row) => (
        <Fragment key={row.id}>{renderItem(row)}</Fragment>
      ))}
      {list.hasMore && (
        <Button
          variant="quiet"
          label={t('customers.detail.showMore')}
          busy={list.loadingMore}
          onPress={list.loadMore}
        />
      )}
    </Column>
  );
}
