import { useEffect, useState } from 'react';
import { useDevice } from '../../context/DeviceProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { TopBar } from './TopBar';

/** The app never restarts by itself: a customer may be signing. */
export function UpdateBar() {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { onUpdateReady } = useDevice();
  const [update, setUpdate] = useState<{ restart: () => void }>();
  useEffect(() => onUpdateReady((restart) => setUpdate({ restart })), [onUpdateReady]);
  if (!update) return null;

  return (
    <TopBar
      tone="info"
      icon="arrow-up-circle-outline"
      title={t('sync.update.title')}
      message={!isPhone && t('sync.update.message')}
      action={{ label: t('sync.update.restart'), onPress: update.restart }}
    />
  );
}
