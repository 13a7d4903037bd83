import type { Job } from '../../../../domain/jobs/job';
import { notesOf } from '../../../../domain/jobs/notes';
import { can } from '../../../../domain/permissions';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUser } from '../../../hooks/useSession';
import { Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { Inset } from '../../ui/Inset';
import { SectionCard } from '../../ui/SectionCard';
import { NoteSheet } from '../edit/NoteSheet';
import { Byline } from '../timeline/EventRail';

const NOTES_AT_FIRST = 3;

export function NotesCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const mayEdit = can(useUser(), 'editJobs');
  const sheet = useDisclosure();
  const older = useDisclosure();
  const notes = notesOf(job);
  const shown = older.isOpen ? notes : notes.slice(0, NOTES_AT_FIRST);

  return (
    <SectionCard
      icon="chatbox-ellipses-outline"
      title={t('jobs.notes.title')}
      action={mayEdit && { label: t('jobs.notes.add'), onPress: sheet.open }}
    >
      {job.notes !== '' && (
        <Inset gap="xxs">
          <Row gap="xs">
            <Icon name="pin-outline" size={15} color="accent" />
            <Caption color="accent" weight="bold">
              {t('jobs.fields.notes')}
            </Caption>
          </Row>
          <Text selectable>{job.notes}</Text>
        </Inset>
      )}
      {shown.map((note) => (
        <Inset key={note.id} gap="xxs">
          <Text selectable>{note.text}</Text>
          <Byline event={note} />
        </Inset>
      ))}
      {shown.length < notes.length && (
        <Button
          variant="link"
          label={t('jobs.notes.older', { count: notes.length - shown.length })}
          onPress={older.open}
        />
      )}
      {notes.length === 0 && job.notes === '' && (
        <Text color="supporting">{t('jobs.notes.none')}</Text>
      )}
      {sheet.isOpen && <NoteSheet job={job} onClose={sheet.close} />}
    </SectionCard>
  );
}
