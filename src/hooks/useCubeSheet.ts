import { changeCubeSheet } from '../services/cubeSheet';
import { cubeSheetRead } from '../sync/reads/values';
import { useOnlineCall } from './useOnlineCall';
import { useCachedRead } from './useRead';

export const useCubeSheet = () => useCachedRead(cubeSheetRead);
export const useChangeCubeSheet = () => useOnlineCall(changeCubeSheet, 'company');
