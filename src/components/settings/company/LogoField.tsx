import { useState } from 'react';
import { Image } from 'react-native';
import { radius } from '../../../constants/tokens';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Column, Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/fields/Field';
import { useFormField } from '../../ui/fields/FormFields';
import type { CompanyCardProps } from './companyForm';

export function LogoField({ control }: CompanyCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pictures } = useDevice();
  const { value, onChange, error } = useFormField({ control, name: 'logo' });
  const [isUnreadable, setIsUnreadable] = useState(false);
  const label = t('settings.company.logo');

  function choose() {
    setIsUnreadable(false);
    pictures.pickLogo().then(
      (logo) => logo && onChange(logo),
      () => setIsUnreadable(true),
    );
  }

  return (
    <Field
      label={label}
      hint={t('settings.company.logoHint')}
      error={isUnreadable ? t('settings.company.notAnImage') : error}
    >
      <Row wrap gap="sm">
        {value ? (
          <Column padding="sm" style={styles.paper}>
            <Image
              accessibilityLabel={label}
              source={{ uri: value }}
              resizeMode="contain"
              style={styles.logo}
            />
          </Column>
        ) : null}
        <Row gap="sm">
          <Button
            variant="outline"
            icon="image-outline"
            label={t('settings.company.chooseLogo')}
            onPress={choose}
          />
          {value ? (
            <Button
              variant="plain"
              iconOnly
              icon="trash-outline"
              label={t('settings.company.removeLogo')}
              onPress={() => onChange(null)}
            />
          ) : null}
        </Row>
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  paper: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  logo: { width: 120, height: 48 },
}));
