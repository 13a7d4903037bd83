import { useDevice } from '../../context/DeviceProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useTimeZones } from '../../hooks/useServerInfo';
import { useTimeZone } from '../../hooks/useTimeZone';

const AMERICAN_ZONES = new Map(
  Object.entries({
    'America/New_York': 'eastern',
    'America/Chicago': 'central',
    'America/Denver': 'mountain',
    'America/Phoenix': 'arizona',
    'America/Los_Angeles': 'pacific',
    'America/Anchorage': 'alaska',
    'Pacific/Honolulu': 'hawaii',
  } as const),
);

const cityOf = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');

/** Props for a Select of every zone: this device's first, then the American ones by their usual names. */
export function useTimeZoneField() {
  const { t } = useTranslation();
  const here = useDevice().timeZone();
  const zones = new Set([here, useTimeZone(), ...AMERICAN_ZONES.keys(), ...(useTimeZones() ?? [])]);

  const options = [...zones].map((zone) => {
    const usualName = AMERICAN_ZONES.get(zone);
    return {
      value: zone,
      label: usualName ? `${t(`auth.zone.${usualName}`)} (${cityOf(zone)})` : cityOf(zone),
      caption: zone === here ? `${zone} · ${t('auth.zone.here')}` : zone,
    };
  });
  return {
    label: t('auth.zone.label'),
    hint: t('auth.zone.hint'),
    icon: 'globe-outline',
    options,
  } as const;
}
