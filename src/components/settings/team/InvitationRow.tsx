import { StyleSheet } from 'react-native';
import type { Invitation } from '../../../../domain/accounts/invitation';
import { useConfirm } from '../../../context/DialogProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useInvite, useWithdrawInvitation } from '../../../hooks/useAdmin';
import { useAttempt } from '../../../hooks/useAttempt';
import { MailLine } from '../../mail/MailLine';
import { Column, Row } from '../../primitives/Flex';
import { Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { Pill } from '../../ui/Pill';

export function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const { id, email, role, expired, mail } = invitation;
  const confirm = useConfirm();
  const invite = useInvite();
  const withdraw = useWithdrawInvitation();
  const resending = useAttempt();
  const withdrawing = useAttempt();

  async function askAndWithdraw() {
    const agreed = await confirm({
      title: t('settings.invitations.withdrawTitle'),
      message: t('settings.invitations.withdrawMessage', { email }),
      confirmLabel: t('settings.invitations.withdraw'),
      destructive: true,
    });
    if (agreed) await withdrawing.attempt(() => withdraw(id), t('settings.invitations.withdrawn'));
  }

  return (
    <Row role="group" aria-label={email} wrap gap="xs" padding="md" justify="end">
      <Column gap="xs" style={styles.words}>
        <Row wrap gap="sm">
          <Text weight="medium">{email}</Text>
          <Pill label={t(`common.roles.${role}`)} />
          {expired && (
            <Pill tone="warning" icon="time-outline" label={t('settings.invitations.expired')} />
          )}
        </Row>
        <MailLine brief mail={mail} />
      </Column>
      <Row>
        <Button
          variant="link"
          label={t('settings.invitations.resend')}
          busy={resending.busy}
          onPress={() => resending.attempt(() => invite({ email, role }), t('auth.resend.done'))}
        />
        <Button
          variant="plain"
          label={t('settings.invitations.withdraw')}
          busy={withdrawing.busy}
          onPress={askAndWithdraw}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Where this much does not fit beside the buttons, they go under it.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
