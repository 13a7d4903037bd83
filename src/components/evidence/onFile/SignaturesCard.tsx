import { PHASES } from '../../../../domain/field/entry';
import type { Job } from '../../../../domain/jobs/job';
import { standingSignatures } from '../../../../domain/paperwork/signedDocument';
import { canOpenMedia } from '../../../../domain/permissions';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useUser } from '../../../hooks/useSession';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { GroupLabel } from '../../ui/GroupLabel';
import { SectionCard } from '../../ui/SectionCard';
import { SignatureImage } from '../signing/SignatureImage';

export function SignaturesCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mayOpen = canOpenMedia(useUser(), job);
  const signed = PHASES.map((phase) => ({
    phase,
    signatures: standingSignatures(job, phase),
  })).filter(({ signatures }) => signatures.length > 0);

  return (
    <SectionCard
      icon="create-outline"
      title={t('evidence.onFile.signatures')}
      caption={signed.length === 0 ? t('evidence.onFile.noneYet') : undefined}
    >
      {signed.map(({ phase, signatures }) => (
        <Column key={phase} gap="sm">
          <GroupLabel title={t(`evidence.documents.${phase}`)} />
          <Row gap="md" align="start">
            {signatures.map((signature) => (
              <Column key={signature.id} fill gap="xxs">
                {mayOpen && <SignatureImage job={job} signature={signature} />}
                <Text weight="medium">{signature.name}</Text>
                <Caption>
                  {t(`evidence.signers.${signature.signer}.title`)} ·{' '}
                  {format.timestamp(signature.at)}
                </Caption>
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </SectionCard>
  );
}
