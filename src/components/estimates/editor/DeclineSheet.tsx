import { useState } from 'react';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../context/TranslationProvider';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/fields/TextField';
import { Sheet } from '../../ui/overlays/Sheet';

const USUAL_REASONS = ['price', 'competitor', 'date', 'notMoving', 'noReply'] as const;

interface DeclineSheetProps {
  busy: boolean;
  onDecline: (reason: string) => void;
  onClose: () => void;
}

export function DeclineSheet({ busy, onDecline, onClose }: DeclineSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const usual: string[] = USUAL_REASONS.map((key) => t(`estimates.decline.usual.${key}`));

  return (
    <Sheet
      icon="close-circle-outline"
      title={t('estimates.decline.title')}
      caption={t('estimates.decline.hint')}
      dirty={reason !== '' && !usual.includes(reason)}
      onClose={onClose}
      footer={
        <Button
          fill
          variant="danger"
          label={t('estimates.decline.confirm')}
          busy={busy}
          onPress={() => onDecline(reason)}
        />
      }
    >
      <Row wrap gap="sm">
        {usual.map((words) => (
          <Chip
            key={words}
            label={words}
            selected={words === reason}
            onPress={() => setReason(words)}
          />
        ))}
      </Row>
      <TextField
        multiline
        label={t('estimates.decline.reason')}
        maxLength={LIMITS.noteLength}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}
