import type { Tone } from '../../../constants/palette';
import type { ScanResult } from '../../../hooks/useScanner';
import type { IconName } from '../../primitives/Icon';

export const RESULT_LOOKS: Record<ScanResult['kind'], { tone: Tone; icon: IconName }> = {
  counted: { tone: 'success', icon: 'checkmark' },
  added: { tone: 'success', icon: 'add' },
  repeat: { tone: 'info', icon: 'repeat' },
  otherJob: { tone: 'danger', icon: 'warning-outline' },
  unknown: { tone: 'warning', icon: 'help' },
  unexpected: { tone: 'warning', icon: 'alert' },
  undone: { tone: 'neutral', icon: 'arrow-undo-outline' },
};
