import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { RecordResult } from '../../../hooks/results';
import { Screen } from '../../primitives/Screen';
import { ErrorState, NotFoundState } from './ErrorState';
import { DetailBones, Skeleton } from './Skeleton';

interface RecordViewProps<Data> {
  record: RecordResult<Data>;
  /** Shown until there is a record, so that there is always a way back. */
  waitingHeader?: ReactElement | false;
  /** Replaces the generic state for a record that the server forbids. */
  forbiddenState?: ReactElement;
  Bones?: ComponentType;
  children: (data: Data) => ReactNode;
}

/** Draws a record once there is one, and until then its skeleton or why it could not be read. */
export function RecordView<Data>({
  record,
  waitingHeader,
  forbiddenState,
  Bones = DetailBones,
  children,
}: RecordViewProps<Data>) {
  if (record.data !== undefined) return children(record.data);

  function waiting() {
    if (forbiddenState && record.failure?.code === 'forbidden') return forbiddenState;
    if (record.failure) return <ErrorState failure={record.failure} onRetry={record.refresh} />;
    if (!record.loading) return <NotFoundState />;
    return (
      <Skeleton>
        <Bones />
      </Skeleton>
    );
  }
  return <Screen header={waitingHeader}>{waiting()}</Screen>;
}
