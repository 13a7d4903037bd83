import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Job } from '../../../../domain/jobs/job';
import type { SignedDocument } from '../../../../domain/paperwork/signedDocument';
import { readSnapshot } from '../../../../domain/paperwork/snapshot';
import { canOpenMedia } from '../../../../domain/permissions';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { PrintableDocument } from '../../../device/Device';
import { useAttempt } from '../../../hooks/useAttempt';
import { useSignedPaper } from '../../../hooks/useDocuments';
import { useUser } from '../../../hooks/useSession';
import { Column } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { Inset } from '../../ui/Inset';
import { ListRow } from '../../ui/ListRow';
import { DocumentSheet } from '../../ui/overlays/DocumentSheet';
import { CopyState } from './CopyState';

export function SignedDocumentRow({ job, document }: { job: Job; document: SignedDocument }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mayOpen = canOpenMedia(useUser(), job);
  const { layOut, share } = useSignedPaper(job);
  const { busy, attempt } = useAttempt();
  const [opened, setOpened] = useState<PrintableDocument>();
  const isReadable = useMemo(() => readSnapshot(document.snapshot) !== null, [document.snapshot]);
  const title = t(`evidence.documents.${document.phase}`);
  const caption = t('evidence.documents.signedAt', {
    time: format.timestamp(document.signatures[0].at),
  });
  const open = () => attempt(() => layOut(document).then(setOpened));

  return (
    <Inset gap={undefined} padding={undefined} role="group" aria-label={title}>
      <ListRow
        icon="document-text-outline"
        {...{ title, caption }}
        trailing={busy && <ActivityIndicator aria-hidden />}
        onPress={mayOpen && isReadable ? open : undefined}
      />
      <Column style={styles.state}>
        {isReadable ? (
          <CopyState job={job} document={document} />
        ) : (
          <Caption color="danger">{t('evidence.documents.unreadable')}</Caption>
        )}
      </Column>
      {opened && (
        <DocumentSheet
          {...{ title, caption }}
          document={opened}
          onShare={() => share(document)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Inset>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
