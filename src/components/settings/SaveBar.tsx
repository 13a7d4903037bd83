import { useTranslation } from '../../context/TranslationProvider';
import type { Submission } from '../../hooks/useServerForm';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';

/** The footer of a settings form that holds edits. */
export function SaveBar({ form }: { form: Submission & { discard(): void } }) {
  const { t } = useTranslation();
  return (
    <>
      <FailureNotice failure={form.failure} />
      <Row gap="sm">
        <Text fill color="supporting">
          {t('settings.unsaved')}
        </Text>
        <Button variant="outline" label={t('common.discard.confirm')} onPress={form.discard} />
        <Button
          icon="checkmark"
          label={t('common.actions.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}
