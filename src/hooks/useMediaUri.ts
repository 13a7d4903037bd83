import { useCallback, useEffect, useState } from 'react';
import { isIdImage, type Media } from '../../domain/field/media';
import { useDevice } from '../context/DeviceProvider';
import type { OpenFile } from '../device/DeviceStorage';
import { getImage, type MediaSize } from '../services/media';
import { failureOf, type Failure } from '../sync/failure';
import { mimeTypeOf } from '../sync/outbox/Uploads';
import type { Workspace } from '../sync/Workspace';
import { useSelection, useWorkspace } from './useWorkspace';

type Picture = Pick<Media, 'id' | 'jobId' | 'kind'>;

export interface MediaUri {
  uri: string | null;
  /**
   * `awaited`: another device has yet to upload it. `hidden`: an ID image, while nobody is signed
   * in. `failed` is tried again when the signal returns.
   */
  state: 'loading' | 'ready' | 'awaited' | 'hidden' | 'failed';
  failure?: Failure;
}

const LOADING: MediaUri = { uri: null, state: 'loading' };
const HIDDEN: MediaUri = { uri: null, state: 'hidden' };

const pathOf = ({ uploads }: Workspace, { id, jobId }: Pick<Picture, 'id' | 'jobId'>): string =>
  uploads.find(id)?.localPath ?? uploads.signaturePath(jobId, id);

/** A picture of a job: this device's file if it has one, otherwise fetched and held in memory only. */
export function useMediaUri(media: Media | undefined, size: MediaSize = 'full'): MediaUri {
  const workspace = useWorkspace();
  const { id, jobId, kind, uploaded } = media ?? {};
  const hidden = kind !== undefined && isIdImage(kind) && !workspace.api.token;
  const key = `${id}/${size}`;
  const [shown, show] = useState<MediaUri & { key: string; file?: OpenFile | null }>();
  const ready = shown?.key === key && shown.state === 'ready';
  const online = useSelection(({ feed }) => feed.online);

  useEffect(() => {
    if (!id || !jobId || hidden || ready) return;
    let wanted = true;
    const load = async () => {
      const file = await workspace.env.device.files.open(pathOf(workspace, { id, jobId }));
      const uri = file?.uri ?? (uploaded ? await getImage(workspace.api, id, size) : null);
      if (wanted) show({ key, file, uri, state: uri ? 'ready' : 'awaited' });
      else file?.release();
    };
    load().catch((error: unknown) => {
      if (wanted) show({ key, uri: null, state: 'failed', failure: failureOf(error) });
    });
    return () => {
      wanted = false;
    };
  }, [workspace, key, id, jobId, size, uploaded, hidden, ready, online]);

  const file = shown?.file;
  useEffect(() => () => file?.release(), [file]);

  if (hidden) return HIDDEN;
  return shown?.key === key ? shown : LOADING;
}

/** Gives a picture as a data URI, for a document. It needs signal unless this device holds the file. */
export function useInlineMedia(): (media: Picture) => Promise<string> {
  const workspace = useWorkspace();
  const { pictures } = useDevice();
  return useCallback(
    async (media) =>
      (await pictures.dataUri(pathOf(workspace, media), mimeTypeOf(media.kind))) ??
      getImage(workspace.api, media.id, 'full'),
    [workspace, pictures],
  );
}
