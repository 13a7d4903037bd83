import { useDevice } from '../context/DeviceProvider';
import { useOptionalSelection } from './useWorkspace';

/** The company's zone, or the device's until a company has been read. */
export function useTimeZone(): string {
  const device = useDevice();
  const zone = useOptionalSelection((workspace) => workspace?.views.shared.company?.timeZone);
  return zone ?? device.timeZone();
}
