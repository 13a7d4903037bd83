import { useState } from 'react';
import type { Estimate } from '../../../domain/estimates/estimate';
import { estimateAllows } from '../../../domain/estimates/states';
import { can } from '../../../domain/permissions';
import { EstimateEditor } from '../../components/estimates/editor/EstimateEditor';
import { EstimateRecord } from '../../components/estimates/EstimateRecord';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RecordView } from '../../components/ui/states/RecordView';
import { useTranslation } from '../../context/TranslationProvider';
import { useCompany } from '../../hooks/useCompany';
import { useEstimateDraft, useNewEstimate } from '../../hooks/useEstimateDrafts';
import { useEstimate } from '../../hooks/useEstimates';
import { useUser } from '../../hooks/useSession';
import { NEW_ESTIMATE, type TabParams, type TabScreenProps } from '../../navigation/routes';
import { Scene } from '../../navigation/Scene';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function EstimateEditorScreen({
  route: { params },
  navigation,
}: TabScreenProps<'EstimateEditor'>) {
  // The first save gives a new estimate its address, and must not start the editor afresh.
  const [created, setCreated] = useState<{ estimateId: string; visit: string }>();
  const visit = created?.estimateId === params.estimateId ? created.visit : JSON.stringify(params);

  function showCreated(estimateId: string) {
    setCreated({ estimateId, visit });
    navigation.replaceParams({ estimateId });
  }
  return <Visit key={visit} {...params} onCreated={showCreated} />;
}

type VisitProps = TabParams['EstimateEditor'] & { onCreated: (estimateId: string) => void };

function Visit({ estimateId, customerId, draft, onCreated }: VisitProps) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const mayEdit = can(useUser(), 'editEstimates');
  const isNew = estimateId === NEW_ESTIMATE;
  const saved = useEstimate(isNew ? null : estimateId);
  // Unsaved changes stay within reach even if the estimate itself can no longer be read.
  const lastSeen = useEstimateDraft(estimateId).read()?.opened;
  const data = isNew ? null : saved.failure ? lastSeen : saved.data;
  const companyRead = useCompany();
  const { resumeOrBegin } = useNewEstimate();
  const [newDraftId] = useState(() => draft ?? resumeOrBegin(customerId));
  const header = (
    <ScreenHeader title={t('estimates.estimate')} onBack={() => goBack('Estimates')} />
  );

  return (
    <Scene allowed={mayEdit || !isNew}>
      <RecordView record={companyRead} waitingHeader={header}>
        {(company) => (
          <RecordView<Estimate | null> record={{ ...saved, data }} waitingHeader={header}>
            {(estimate) =>
              estimate && !(mayEdit && estimateAllows(estimate.status, 'edit')) ? (
                <EstimateRecord estimate={estimate} company={company} mayDuplicate={mayEdit} />
              ) : (
                <EstimateEditor
                  {...{ company, customerId, onCreated }}
                  estimate={estimate ?? undefined}
                  draftId={estimate?.id ?? newDraftId}
                  expectsBlank={isNew && !draft}
                />
              )
            }
          </RecordView>
        )}
      </RecordView>
    </Scene>
  );
}
