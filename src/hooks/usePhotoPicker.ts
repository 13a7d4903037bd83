import { useDevice } from '../context/DeviceProvider';
import { useToast } from '../context/ToastProvider';
import { useTranslation } from '../context/TranslationProvider';
import type { Picture } from '../device/Device';

/** Lets the user choose an existing photo, and explains a file that is not one. */
export function usePhotoPicker(onPicture: (picture: Picture) => Promise<unknown>) {
  const { t } = useTranslation();
  const { pictures } = useDevice();
  const toast = useToast();
  return async () => {
    const picture = await pictures
      .pickPhoto()
      .catch(() => toast.show({ tone: 'danger', message: t('evidence.camera.notAPhoto') }));
    if (picture) await onPicture(picture);
  };
}
