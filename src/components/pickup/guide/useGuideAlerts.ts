import { useEffect, useEffectEvent, useRef } from 'react';
import { useToast, type Toast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useJobNews } from '../../../hooks/useJobNews';
import type { GuidedProps } from '../StepProps';

function useToastOnRise(level: number, toast: () => Toast): void {
  const { show } = useToast();
  const known = useRef(level);
  const say = useEffectEvent(() => show(toast()));
  useEffect(() => {
    if (level > known.current) say();
    known.current = level;
  }, [level]);
}

/** What can happen on any step, through the office or another tablet, is told as it happens. */
export function useGuideAlerts({ job, guide, goTo }: GuidedProps): void {
  const { t } = useTranslation();
  useToastOnRise(Number(guide.mustSignAgain), () => ({
    tone: 'warning',
    message: t('pickup.signAgain'),
  }));
  useToastOnRise(useJobNews(job.id).news.length, () => ({
    tone: 'info',
    message: t('pickup.officeNews'),
    action: { label: t('common.actions.view'), onPress: () => goTo('arrival') },
  }));
}
