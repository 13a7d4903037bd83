import { z } from 'zod';
import { serverAddressSchema } from '../../../domain/accounts/server';
import { useDevice } from '../../context/DeviceProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServerForm } from '../../hooks/useServerForm';
import { CameraGate } from '../camera/CameraGate';
import { DarkRoom } from '../camera/DarkRoom';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/fields/FormFields';
import { AuthForm } from './AuthForm';

const formSchema = z.object({ address: serverAddressSchema });

interface ServerFormProps {
  address: string;
  onConnect(address: string): Promise<void>;
}

export function ServerForm({ address, onConnect }: ServerFormProps) {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const scanner = useDisclosure();
  const connecting = useServerForm(formSchema, { address }, (given) => onConnect(given.address));

  function takeScanned(code: string) {
    scanner.close();
    connecting.form.setValue('address', code);
    connecting.submit();
  }

  return (
    <AuthForm
      icon="server-outline"
      title={t('auth.server.title')}
      intro={t('auth.server.intro')}
      form={connecting}
      submitLabel={t('auth.server.submit')}
    >
      <Button
        variant="outline"
        icon="qr-code-outline"
        label={t('auth.server.scan')}
        onPress={scanner.open}
      />
      <FormTextField
        control={connecting.control}
        name="address"
        label={t('auth.server.address')}
        placeholder="moves.example.com"
        icon="globe-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={connecting.submit}
      />
      {scanner.isOpen && (
        <DarkRoom
          title={t('auth.server.scan')}
          caption={t('auth.server.whereToScan')}
          controls={null}
          onClose={scanner.close}
        >
          <CameraGate instead={t('auth.server.typeInstead')}>
            {(onFailure) => <Camera onCode={takeScanned} onFailure={onFailure} />}
          </CameraGate>
        </DarkRoom>
      )}
    </AuthForm>
  );
}
