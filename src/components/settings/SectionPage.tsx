import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { RecordResult } from '../../hooks/results';
import { useLayout } from '../../hooks/useLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Screen } from '../primitives/Screen';
import { Button, type Action } from '../ui/Button';
import { ScreenHeader } from '../ui/ScreenHeader';
import { RecordView } from '../ui/states/RecordView';

interface SectionHeaderProps {
  title: string;
  action?: Action | false;
}

/** With the way back, wherever the list of sections is out of sight. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  const { isWide } = useLayout();
  const { goBack } = useAppNavigation();
  return (
    <ScreenHeader title={title} onBack={isWide ? undefined : () => goBack('Settings')}>
      {action && <Button {...action} />}
    </ScreenHeader>
  );
}

type SectionPageProps = PropsWithChildren<SectionHeaderProps & { footer?: ReactElement | false }>;

export const SectionPage = ({ footer, children, ...header }: SectionPageProps) => (
  <Screen width="reading" header={<SectionHeader {...header} />} footer={footer}>
    {children}
  </Screen>
);

interface LoadedSectionProps<Data> {
  title: string;
  record: RecordResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Holds a section's place until its record has been read. */
export function LoadedSection<Data>({ title, ...view }: LoadedSectionProps<Data>) {
  return <RecordView {...view} waitingHeader={<SectionHeader title={title} />} />;
}
