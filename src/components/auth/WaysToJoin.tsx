import { useTranslation } from '../../context/TranslationProvider';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Divider } from '../primitives/Divider';
import { Column, Row } from '../primitives/Flex';
import { Caption } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const rule = (
  <Column fill>
    <Divider />
  </Column>
);

export function WaysToJoin() {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { empty = false, signupOpen = false } = useServerInfo() ?? {};

  return (
    <Column gap="sm">
      <Row gap="md" padding="sm">
        {rule}
        <Caption>{t('auth.signIn.newHere')}</Caption>
        {rule}
      </Row>
      {empty ? (
        <Notice message={t('auth.signIn.emptyServer')} />
      ) : (
        <Button
          variant="outline"
          icon="key-outline"
          label={t('auth.signIn.join')}
          onPress={() => open('Join')}
        />
      )}
      {signupOpen && (
        <Button
          variant={empty ? 'outline' : 'link'}
          label={t('auth.signIn.signUp')}
          onPress={() => open('SignUp')}
        />
      )}
    </Column>
  );
}
