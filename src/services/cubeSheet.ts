import { cubeSheetSchema, type CubeSheet } from '../../domain/cubeSheet/cubeSheet';
import { call, type Api } from './api';

const mark = cubeSheetSchema.pick({ version: true });

export const getCubeSheet = (api: Api) => call<CubeSheet>(api, { url: '/cube-sheet' }, mark);

export const changeCubeSheet = (api: Api, data: CubeSheet) =>
  call<CubeSheet>(api, { method: 'PATCH', url: '/cube-sheet', data }, mark);
