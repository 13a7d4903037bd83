import type { CubeSheetStore } from '../../../server/cubeSheet/store';
import type { Tables } from './tables';

export const cubeSheetStore = ({ cubeSheets }: Tables): CubeSheetStore => ({
  find: async (companyId) => cubeSheets.get(companyId),
  put: async (companyId, sheet) => cubeSheets.put(companyId, sheet),
});
