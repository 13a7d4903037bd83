import { cubeSheetSchema } from '../../domain/cubeSheet/cubeSheet';
import { forStaff } from '../http/guards';
import { answers, jsonBody, router, viewOf, write } from '../http/router';
import { changeCubeSheet } from './changeCubeSheet';
import { readCubeSheet } from './readCubeSheet';

export const cubeSheetRoutes = router();

cubeSheetRoutes.openapi(
  {
    method: 'get',
    path: '/cube-sheet',
    summary: 'Read the catalogue of items and their volumes, by room',
    ...forStaff(),
    responses: answers(cubeSheetSchema),
  },
  async (c) => c.json(await readCubeSheet(viewOf(c)), 200),
);

cubeSheetRoutes.openapi(
  {
    method: 'patch',
    path: '/cube-sheet',
    summary: "Replace the catalogue's rooms and items",
    ...forStaff('manageCompany'),
    request: { body: jsonBody(cubeSheetSchema) },
    responses: answers(cubeSheetSchema),
  },
  async (c) => c.json(await write(c, (work) => changeCubeSheet(work, c.req.valid('json'))), 200),
);
