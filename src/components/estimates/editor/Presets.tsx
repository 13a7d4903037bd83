import type { CubeRoom } from '../../../../domain/cubeSheet/cubeSheet';
import { PRESET_BEDROOMS, presetLines } from '../../../../domain/cubeSheet/presets';
import type { EstimateLine } from '../../../../domain/estimates/estimate';
import { volumeOf } from '../../../../domain/estimates/price';
import { space } from '../../../constants/tokens';
import { useDevice } from '../../../context/DeviceProvider';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Column } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { GroupLabel } from '../../ui/GroupLabel';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/RowGroup';

interface PresetsProps {
  sheet: readonly CubeRoom[];
  onPick: (lines: EstimateLine[]) => void;
}

const LEVEL_WITH_THE_TILES = { paddingTop: space.sm + 1, paddingLeft: space.md };

/** Fills an empty inventory with a typical home, for the rep to correct room by room. */
export function Presets(props: PresetsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <GroupLabel style={LEVEL_WITH_THE_TILES} title={t('estimates.presets.title')} />
      <PresetRows {...props} />
    </Column>
  );
}

/** The presets for the one-column layout, where the item tiles would push them off screen. */
export function PresetSheet({ sheet, onPick, onClose }: PresetsProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      icon="home-outline"
      title={t('estimates.presets.open')}
      caption={t('estimates.presets.hint')}
      onClose={onClose}
    >
      <PresetRows
        sheet={sheet}
        onPick={(lines) => {
          onPick(lines);
          onClose();
        }}
      />
    </Sheet>
  );
}

function PresetRows({ sheet, onPick }: PresetsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  return (
    <RowGroup>
      {PRESET_BEDROOMS.map((count) => (
        <ListRow
          key={count}
          icon={count < 3 ? 'business-outline' : 'home-outline'}
          title={
            count === 0 ? t('estimates.presets.studio') : t('estimates.presets.bedrooms', { count })
          }
          trailing={
            <Caption tabular>
              {format.cuFt(Math.round(volumeOf(presetLines(sheet, count, () => ''))))}
            </Caption>
          }
          onPress={() => onPick(presetLines(sheet, count, () => device.newId()))}
        />
      ))}
    </RowGroup>
  );
}
