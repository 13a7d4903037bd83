import type { DeviceSession } from '../../../../domain/accounts/session';
import { heights } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDeviceSessions, useEndSession } from '../../../hooks/useDeviceSessions';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { Bone, Skeleton } from '../../ui/states/Skeleton';

/** Where someone is signed in, with a way to sign each device out. */
export function DeviceList({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: sessions, failure, refresh } = useDeviceSessions(userId);

  if (failure) {
    const retry = { label: t('common.actions.retry'), onPress: refresh };
    return <Notice tone="warning" message={format.failure(failure)} action={retry} />;
  }
  if (!sessions) {
    return (
      <Skeleton>
        <Bone height={heights.glove} />
      </Skeleton>
    );
  }
  if (sessions.length === 0)
    return <Notice tone="neutral" message={t('settings.security.noDevices')} />;
  return (
    <RowGroup>
      {sessions.map((session) => (
        <DeviceRow key={session.id} userId={userId} session={session} />
      ))}
    </RowGroup>
  );
}

function DeviceRow({ userId, session }: { userId: string; session: DeviceSession }) {
  const { t } = useTranslation();
  const format = useFormat();
  const endSession = useEndSession();
  const { busy, attempt } = useAttempt();
  const device = session.device || t('settings.security.unknownDevice');

  return (
    <ListRow
      title={device}
      caption={t('settings.security.used', {
        since: format.timestamp(session.createdAt),
        last: format.timestamp(session.lastUsedAt),
      })}
      trailing={
        session.current ? (
          <Pill tone="success" label={t('settings.security.thisDevice')} />
        ) : (
          <Button
            variant="link"
            label={t('settings.signOut')}
            aria-label={t('settings.security.signOutDevice', { device })}
            busy={busy}
            onPress={() =>
              attempt(
                () => endSession(userId, session.id),
                t('settings.security.signedOut', { device }),
              )
            }
          />
        )
      }
    />
  );
}
