import { View } from 'react-native';
import type { EntryOf } from '../../../../domain/field/entry';
import type { Job } from '../../../../domain/jobs/job';
import { inkOf } from '../../../../domain/paperwork/signedDocument';
import { radius, space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Column } from '../../primitives/Flex';
import { MediaImage } from '../MediaImage';

/** Ink on white, in both themes. */
export function SignatureImage({ job, signature }: { job: Job; signature: EntryOf<'signed'> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = inkOf(job, signature);
  return (
    <View style={styles.paper}>
      <Column fill>
        {ink && (
          <MediaImage
            media={ink}
            color="ink"
            label={t('evidence.signing.signatureOf', { name: signature.name })}
          />
        )}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  paper: {
    height: 104,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
}));
