import type { PropsWithChildren } from 'react';
import type { Submission } from '../../hooks/useServerForm';
import { Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Button, type Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/FailureNotice';
import { IconTile } from '../ui/IconTile';

interface AuthFormProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  intro?: string;
  form: Submission;
  submitLabel: string;
  /** Under the main button. */
  link?: Action | false;
}

export function AuthForm({ icon, title, intro, form, submitLabel, link, children }: AuthFormProps) {
  return (
    <Card role="form" aria-label={title} gap="lg">
      <Row gap="sm">
        <IconTile icon={icon} />
        <Text variant="title" heading={1}>
          {title}
        </Text>
      </Row>
      {intro ? <Text color="supporting">{intro}</Text> : null}
      {children}
      <FailureNotice failure={form.failure} />
      <Button size="glove" label={submitLabel} busy={form.busy} onPress={form.submit} />
      {link && <Button variant="link" {...link} />}
    </Card>
  );
}
