import { can } from '../../../domain/permissions';
import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { useExports, type CsvSource } from '../../hooks/useExports';
import { useUser } from '../../hooks/useSession';
import { Button, type ButtonProps } from '../ui/Button';

interface ExportButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  source: CsvSource;
  /** The list's search and filters, or the report's period. */
  filter?: object;
  /** Tells it from other export buttons on the screen. */
  name?: string;
}

/** Draws nothing for those who may not export. */
export function ExportButton({
  source,
  filter = {},
  name,
  variant = 'quiet',
  style,
}: ExportButtonProps) {
  const { t } = useTranslation();
  const { saveCsv } = useExports();
  const { busy, attempt } = useAttempt();
  if (!can(useUser(), 'manageCompany')) return null;
  return (
    <Button
      iconOnly
      icon="download-outline"
      label={name ? t('exporting.csvOf', { name }) : t('exporting.csv')}
      onPress={() => attempt(() => saveCsv(source, filter))}
      {...{ busy, variant, style }}
    />
  );
}
