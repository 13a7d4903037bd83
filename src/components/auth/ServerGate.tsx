import type { ReactNode } from 'react';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServerAddress } from '../../hooks/useServerAddress';
import { Button } from '../ui/Button';
import { AuthPage } from './AuthPage';
import { ServerForm } from './ServerForm';

/** On a phone, first asks for the company's server, and then offers a button that changes it. */
export function ServerGate({ children }: { children: (serverButton: ReactNode) => ReactNode }) {
  const { t } = useTranslation();
  const server = useServerAddress();
  const changing = useDisclosure();
  if (!server) return children(null);

  const { address, connect } = server;
  if (address && !changing.isOpen) {
    const label = t('auth.server.change', { host: address.replace('https://', '') });
    return children(
      <Button variant="plain" icon="server-outline" label={label} onPress={changing.open} />,
    );
  }
  return (
    <AuthPage>
      <ServerForm
        address={address ?? ''}
        onConnect={(next) => connect(next).then(changing.close)}
      />
      {address ? (
        <Button variant="plain" label={t('common.actions.cancel')} onPress={changing.close} />
      ) : null}
    </AuthPage>
  );
}
