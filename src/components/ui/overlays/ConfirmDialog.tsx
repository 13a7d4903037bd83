import { ScrollView, View } from 'react-native';
import { radius, space, widths } from '../../../constants/tokens';
import type { OpenQuestion } from '../../../context/DialogProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Row } from '../../primitives/Flex';
import { Text } from '../../primitives/Text';
import { Button } from '../Button';
import { Entrance } from './Entrance';
import { ModalWindow } from './ModalWindow';
import { Scrim } from './Scrim';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: OpenQuestion) {
  const { t } = useTranslation();
  const styles = useStyles();
  const decline = () => answer(false);
  return (
    <ModalWindow label={title} onDismiss={decline}>
      <Scrim onPress={decline} />
      <View style={styles.centre}>
        <Entrance from={space.md} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text variant="title" heading={2}>
              {title}
            </Text>
            {message ? <Text color="supporting">{message}</Text> : null}
          </ScrollView>
          <Row wrap gap="sm">
            <Button
              fill
              variant="outline"
              label={cancelLabel ?? t('common.actions.cancel')}
              onPress={decline}
            />
            <Button
              fill
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </Row>
        </Entrance>
      </View>
    </ModalWindow>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: widths.dialog,
    maxHeight: '90%',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
  words: { gap: space.sm },
}));
