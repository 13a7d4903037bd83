import type { Job } from '../../../../domain/jobs/job';
import {
  COPY_MAIL,
  copyAddress,
  copyWaitsFor,
  type SignedDocument,
} from '../../../../domain/paperwork/signedDocument';
import { can } from '../../../../domain/permissions';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePrinterTrouble } from '../../../hooks/useDocuments';
import { useMail } from '../../../hooks/useMail';
import { useUser } from '../../../hooks/useSession';
import { MailLine } from '../../mail/MailLine';
import { Column, Row } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { CopySheet } from './CopySheet';

/** What has become of a signed document's PDF and of the customer's copy, or what they wait for. */
export function CopyState({ job, document }: { job: Job; document: SignedDocument }) {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const sheet = useDisclosure();
  const { phase } = document;
  const wait = copyWaitsFor(job, document);
  const trouble = usePrinterTrouble(wait === 'printer');
  const mail = useMail(job.id).find(({ kind }) => kind === COPY_MAIL[phase]);

  function state() {
    if (mail) return <MailLine mail={mail} />;
    if (trouble)
      return (
        <Caption color="danger">
          {t('evidence.documents.printerTrouble', { trouble: format.problem(trouble) })}
        </Caption>
      );
    if (wait) return <Caption color="warning">{t(`evidence.documents.waits.${wait}`)}</Caption>;
    return (
      <Caption>
        {t(copyAddress(job, phase) ? 'evidence.documents.stored' : 'evidence.documents.noAddress')}
      </Caption>
    );
  }

  return (
    <Row gap="sm">
      <Column fill>{state()}</Column>
      {!wait && can(user, 'openAllMedia') && (
        <Button
          variant="link"
          iconOnly
          icon="mail-outline"
          label={t('evidence.documents.mailCopy')}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && <CopySheet job={job} phase={phase} onClose={sheet.close} />}
    </Row>
  );
}
