import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Signer } from '../../../../domain/field/entry';
import { signatureOf } from '../../../../domain/field/signing';
import { nameSchema } from '../../../../domain/values';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/fields/FormFields';
import { Pill } from '../../ui/Pill';
import { SectionCard } from '../../ui/SectionCard';
import type { PhaseProps } from '../PhaseProps';
import { SignatureImage } from './SignatureImage';

interface SignerCardProps extends PhaseProps {
  signer: Signer;
  /** Someone else may be there to sign, so it can be changed. */
  likelyName: string;
  disabled: boolean;
  onOpenPad: (name: string) => void;
}

const signerSchema = z.object({ name: nameSchema });

export function SignerCard({
  job,
  phase,
  signer,
  likelyName,
  disabled,
  onOpenPad,
}: SignerCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const signature = signatureOf(job, phase, signer);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signerSchema),
    defaultValues: { name: signature?.name ?? likelyName },
  });
  const heading = {
    icon: signer === 'customer' ? 'person-outline' : 'people-outline',
    title: t(`evidence.signers.${signer}.title`),
    style: styles.card,
  } as const;

  if (signature) {
    return (
      <SectionCard
        {...heading}
        trailing={
          <Pill
            tone="success"
            icon="checkmark-circle-outline"
            label={t('evidence.signing.signed')}
          />
        }
      >
        <SignatureImage job={job} signature={signature} />
        <Row gap="sm">
          <Column fill>
            <Text weight="medium">{signature.name}</Text>
            <Caption>{format.timestamp(signature.at)}</Caption>
          </Column>
          <Button
            variant="link"
            label={t('evidence.signing.again')}
            onPress={() => onOpenPad(signature.name)}
          />
        </Row>
      </SectionCard>
    );
  }
  return (
    <SectionCard {...heading}>
      <Text color="supporting" style={styles.card}>
        {t(`evidence.signers.${signer}.help`)}
      </Text>
      <FormTextField
        control={control}
        name="name"
        label={t(`evidence.signers.${signer}.name`)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Button
        size="glove"
        variant={signer === 'customer' || job[phase].customerSigId ? 'primary' : 'outline'}
        icon="create-outline"
        label={t(`evidence.signers.${signer}.open`)}
        disabled={disabled}
        onPress={handleSubmit(({ name }) => onOpenPad(name))}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
