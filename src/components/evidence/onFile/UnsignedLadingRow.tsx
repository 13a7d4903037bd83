import { unsignedPage } from '../../../../documents/signedDocument';
import type { Job } from '../../../../domain/jobs/job';
import { billOfLading } from '../../../../domain/paperwork/billOfLading';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePaperworkSources } from '../../../hooks/usePaperworkSources';
import { ListRow } from '../../ui/ListRow';
import { DocumentSheet } from '../../ui/overlays/DocumentSheet';
import { RowGroup } from '../../ui/RowGroup';

/** The bill of lading as it stands, which an interstate customer gets days before loading. */
export function UnsignedLadingRow({ job }: { job: Job }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const sources = usePaperworkSources(job).data;
  const heading = {
    title: t('evidence.documents.pickup'),
    caption: t('evidence.documents.unsigned'),
  };
  return (
    <>
      <RowGroup>
        <ListRow icon="document-outline" {...heading} onPress={sources && sheet.open} />
      </RowGroup>
      {sheet.isOpen && sources && (
        <DocumentSheet
          {...heading}
          document={unsignedPage(billOfLading(sources), sources.company.logo)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
