import { useRef, useState } from 'react';
import { View } from 'react-native';
import { isSignature } from '../../../../domain/paperwork/ink';
import { radius, space } from '../../../constants/tokens';
import { useDevice } from '../../../context/DeviceProvider';
import { useTheme } from '../../../context/ThemeProvider';
import { useToast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { Picture, SignaturePadHandle } from '../../../device/Device';
import type { Point } from '../../../device/geometry';
import { themedStyles } from '../../../hooks/themedStyles';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/fields/ChoiceRow';
import { RowGroup } from '../../ui/RowGroup';

interface SigningPadProps {
  name: string;
  consent: string;
  strokes: Point[][];
  onStrokes: (strokes: Point[][]) => void;
  onSign: (picture: Picture) => Promise<void>;
}

export function SigningPad({ name, consent, strokes, onStrokes, onSign }: SigningPadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const toast = useToast();
  const { SignaturePad } = useDevice();
  const pad = useRef<SignaturePadHandle>(null);
  const [agrees, setAgrees] = useState(false);
  const [busy, setBusy] = useState(false);

  const isBlank = strokes.length === 0;
  const lacking = !isSignature(strokes) ? 'tooLittle' : !agrees && 'needsConsent';

  async function sign() {
    setBusy(true);
    const picture = await pad.current
      ?.toPicture()
      .catch(() => toast.show({ tone: 'danger', message: t('evidence.signing.notTaken') }));
    if (picture) await onSign(picture);
    setBusy(false);
  }

  return (
    <Column fill gap="sm">
      <RowGroup>
        <Checkbox label={consent} value={agrees} onChange={setAgrees} />
      </RowGroup>
      <View style={styles.paper}>
        {isBlank && (
          <Text color="ink" weight="medium" style={styles.prompt}>
            {t('evidence.signing.signHere')}
          </Text>
        )}
        <View style={styles.line}>
          <Caption color="ink" numberOfLines={2} aria-live="polite">
            {lacking && !isBlank ? t(`evidence.signing.${lacking}`) : name}
          </Caption>
        </View>
        <SignaturePad
          ref={pad}
          label={t('evidence.signing.pad')}
          inkColor={colors.ink}
          onStrokes={onStrokes}
        />
      </View>
      <Row gap="sm">
        <Button
          variant="outline"
          size="glove"
          label={t('evidence.signing.clear')}
          disabled={isBlank}
          onPress={() => pad.current?.clear()}
        />
        <Button
          fill
          size="glove"
          icon="checkmark"
          label={t('evidence.signing.accept')}
          disabled={Boolean(lacking)}
          busy={busy}
          onPress={sign}
        />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  paper: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  prompt: { marginHorizontal: space.xl, marginBottom: space.sm },
  line: {
    minHeight: space.huge + space.xs,
    marginHorizontal: space.xl,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
