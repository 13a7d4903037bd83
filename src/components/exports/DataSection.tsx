import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { useExports } from '../../hooks/useExports';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { SectionPage } from '../settings/SectionPage';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionCard } from '../ui/SectionCard';
import { ExportButton } from './ExportButton';

const LISTS = [
  { source: 'customers', route: 'Customers', icon: 'people-outline' },
  { source: 'estimates', route: 'Estimates', icon: 'calculator-outline' },
  { source: 'jobs', route: 'Jobs', icon: 'briefcase-outline' },
] as const;

export function DataSection() {
  const { t } = useTranslation();
  const { saveArchive } = useExports();
  const { busy, attempt } = useAttempt();
  return (
    <SectionPage title={t('exporting.title')}>
      <SectionCard icon="archive-outline" title={t('exporting.archive.title')}>
        <Text color="supporting">{t('exporting.archive.message')}</Text>
        <Row>
          <Button
            icon="download-outline"
            label={t('exporting.archive.download')}
            busy={busy}
            onPress={() => attempt(saveArchive)}
          />
        </Row>
      </SectionCard>
      <SectionCard icon="grid-outline" title={t('exporting.lists.title')}>
        <Text color="supporting">{t('exporting.lists.message')}</Text>
        <RowGroup>
          {LISTS.map(({ source, route, icon }) => {
            const name = t(`navigation.routes.${route}`);
            return (
              <ListRow
                key={source}
                icon={icon}
                title={name}
                trailing={<ExportButton variant="link" source={source} name={name} />}
              />
            );
          })}
        </RowGroup>
      </SectionCard>
    </SectionPage>
  );
}
