import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Column, Row } from '../../primitives/Flex';
import { Chip } from '../../ui/Chip';
import { GroupLabel } from '../../ui/GroupLabel';

interface WordChipsProps<Word extends string> {
  title: string;
  caption?: string;
  words: readonly Word[];
  /** Shown first. The rest wait under More. */
  usual?: readonly Word[];
  labelOf: (word: Word) => string;
  chosen: readonly Word[];
  onChange: (chosen: Word[]) => void;
}

export function WordChips<Word extends string>({
  title,
  caption,
  words,
  usual = words,
  labelOf,
  chosen,
  onChange,
}: WordChipsProps<Word>) {
  const { t } = useTranslation();
  const more = useDisclosure();
  const shown = [...new Set([...usual, ...(more.isOpen ? words : chosen)])];
  const toggle = (word: Word) =>
    onChange(chosen.includes(word) ? chosen.filter((other) => other !== word) : [...chosen, word]);

  return (
    <Column gap="sm">
      <GroupLabel title={title} caption={caption} />
      <Row wrap gap="sm" role="group" aria-label={title}>
        {shown.map((word) => (
          <Chip
            key={word}
            role="checkbox"
            label={labelOf(word)}
            selected={chosen.includes(word)}
            onPress={() => toggle(word)}
          />
        ))}
        {shown.length < words.length && (
          <Chip menu label={t('evidence.condition.more')} onPress={more.open} />
        )}
      </Row>
    </Column>
  );
}
