import { useEffect, useState } from 'react';
import { isIdImage, type Media } from '../../domain/field/media';
import { useDevice } from '../context/DeviceProvider';
import type { OpenFile } from '../device/DeviceStorage';
import { getImage, type MediaSize } from '../services/media';
import { failureOf, type Failure } from '../sync/failure';
import { mimeTypeOf } from '../sync/outbox/Uploads';
import type { Workspace } from '../sync/Workspace';
import { useSelection, useWorkspace } from './useWorkspace';

type Picture = Pick<Media, 'id' | 'jobId'>;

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

const pathOf = ({ uploads }: Workspace, { id, jobId }: Picture): string =>
  uploads.find(id)?.localPath ?? uploads.signaturePath(jobId, id);

/** With no signal, a thumbnail that the device has kept stands in for the whole picture. */
async function fetchPicture({ api, thumbnails }: Workspace, picture: Picture, size: MediaSize) {
  const kept = await thumbnails.find(picture);
  if (kept && size === 'thumb') return kept;
  return getImage(api, picture.id, size).catch((error: unknown) => kept ?? Promise.reject(error));
}

/** A picture of a job: this device's file if it has one, otherwise fetched and held in memory only. */
export function useMediaUri({ id, jobId, kind, uploaded }: Media, size: MediaSize): MediaUri {
  const workspace = useWorkspace();
  const hidden = isIdImage(kind) && !workspace.api.token;
  const key = `${id}/${size}`;
  const [shown, show] = useState<MediaUri & { key: string; file?: OpenFile | null }>();
  const ready = shown?.key === key && shown.state === 'ready';
  // A new picture's entry is shown a moment before its file is listed.
  const path = useSelection((current) => pathOf(current, { id, jobId }));
  const online = useSelection(({ feed }) => feed.online);

  useEffect(() => {
    if (hidden || ready) return;
    let wanted = true;
    const load = async () => {
      const file = await workspace.env.device.files.open(path);
      const uri =
        file?.uri ?? (uploaded ? await fetchPicture(workspace, { id, jobId }, size) : null);
      if (wanted) show({ key, file, uri, state: uri ? 'ready' : 'awaited' });
      else file?.release();
    };
    load().catch((error: unknown) => {
      if (wanted) show({ key, uri: null, state: 'failed', failure: failureOf(error) });
    });
    return () => {
      wanted = false;
    };
  }, [workspace, key, id, jobId, path, size, uploaded, hidden, ready, online]);

  const file = shown?.file;
  useEffect(() => () => file?.release(), [file]);

  if (hidden) return HIDDEN;
  return shown?.key === key ? shown : LOADING;
}

/** Gives a picture as a data URI, for a document. It needs signal unless this device holds a copy. */
export function useInlineMedia(): (media: Media) => Promise<string> {
  const workspace = useWorkspace();
  const { pictures } = useDevice();
  return async (media) =>
    (await pictures.dataUri(pathOf(workspace, media), mimeTypeOf(media.kind))) ??
    fetchPicture(workspace, media, 'full');
}
