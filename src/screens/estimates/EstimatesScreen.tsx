import { useState } from 'react';
import { ESTIMATE_STATUSES, type EstimateStatus } from '../../../domain/estimates/estimate';
import { can } from '../../../domain/permissions';
import { EstimateRow } from '../../components/estimates/EstimateRow';
import { PipelineTiles } from '../../components/estimates/PipelineTiles';
import { UnsavedEstimates } from '../../components/estimates/UnsavedEstimates';
import { ExportButton } from '../../components/exports/ExportButton';
import { Columns } from '../../components/primitives/Columns';
import { Screen } from '../../components/primitives/Screen';
import { Button } from '../../components/ui/Button';
import { SearchField } from '../../components/ui/fields/SearchField';
import { FilterPills } from '../../components/ui/FilterPills';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { EmptyState } from '../../components/ui/states/EmptyState';
import { PagedList } from '../../components/ui/states/PagedList';
import { useTranslation } from '../../context/TranslationProvider';
import { useEstimates } from '../../hooks/useEstimates';
import { useLayout } from '../../hooks/useLayout';
import { useUser } from '../../hooks/useSession';
import { NEW_ESTIMATE } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function EstimatesScreen() {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const { isPhone } = useLayout();
  const mayEdit = can(useUser(), 'editEstimates');
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<EstimateStatus>();
  const estimates = useEstimates({ q, status });
  // Each new estimate scrolls the list to the top, where its row will be.
  const [createCount, setCreateCount] = useState(0);

  function createEstimate() {
    setCreateCount(createCount + 1);
    openTab('EstimateEditor', { estimateId: NEW_ESTIMATE });
  }

  function showAll() {
    setQ('');
    setStatus(undefined);
  }

  const empty =
    q.trim() || status ? (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('estimates.list.noMatches')}
        action={{ label: t('estimates.list.showAll'), onPress: showAll }}
      />
    ) : (
      <EmptyState
        icon="calculator-outline"
        title={t(mayEdit ? 'estimates.list.empty' : 'estimates.list.emptyForReader')}
        message={mayEdit ? t('estimates.list.emptyHint') : undefined}
        action={
          mayEdit && { icon: 'add', label: t('estimates.newEstimate'), onPress: createEstimate }
        }
      />
    );

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader icon="calculator-outline" title={t('navigation.routes.Estimates')}>
          <ExportButton source="estimates" filter={{ q, status }} />
          {mayEdit && (
            <Button icon="add" label={t('common.actions.new')} onPress={createEstimate} />
          )}
        </ScreenHeader>
      }
    >
      <PagedList
        list={estimates}
        resetKey={String(createCount)}
        header={
          <>
            <PipelineTiles />
            <Columns shares={[3, 2]}>
              <FilterPills
                label={t('estimates.list.status')}
                value={status}
                onChange={setStatus}
                options={[
                  { value: undefined, label: t('estimates.list.all') },
                  ...ESTIMATE_STATUSES.map((value) => ({
                    value,
                    label: t(`common.status.${value}`),
                  })),
                ]}
              />
              <SearchField
                label={t('estimates.list.search')}
                value={q}
                busy={estimates.provisional}
                onChangeText={setQ}
              />
            </Columns>
            {mayEdit && <UnsavedEstimates />}
          </>
        }
        renderItem={(estimate) => <EstimateRow estimate={estimate} showRoute={!isPhone} />}
        empty={empty}
      />
    </Screen>
  );
}
