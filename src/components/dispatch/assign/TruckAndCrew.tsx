import type { Schedule } from '../../../../domain/schedule/Schedule';
import type { RecordResult } from '../../../hooks/results';
import { Columns } from '../../primitives/Columns';
import { ErrorState } from '../../ui/states/ErrorState';
import { CardBones, Skeleton } from '../../ui/states/Skeleton';
import { CrewChoice } from './CrewChoice';
import { TruckChoice, type TripChoiceProps } from './TruckChoice';

type TruckAndCrewProps = Omit<TripChoiceProps, 'schedule'> & { schedule: RecordResult<Schedule> };

export function TruckAndCrew({
  schedule: { data, failure, refresh },
  ...choice
}: TruckAndCrewProps) {
  if (failure) return <ErrorState failure={failure} onRetry={refresh} />;
  if (!data) {
    return (
      <Skeleton>
        <Columns>
          <CardBones />
          <CardBones />
        </Columns>
      </Skeleton>
    );
  }
  return (
    <Columns>
      <TruckChoice schedule={data} {...choice} />
      <CrewChoice schedule={data} {...choice} />
    </Columns>
  );
}
