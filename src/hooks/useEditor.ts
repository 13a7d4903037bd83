import type { Editor } from '../sync/edits/Editor';
import { useWorkspace } from './useWorkspace';

/** Queues writes of the kinds in `sync/edits/`. They need no signal. */
export const useEditor = (): Editor => useWorkspace().editor;
