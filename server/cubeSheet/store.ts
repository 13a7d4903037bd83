import type { CubeSheet } from '../../domain/cubeSheet/cubeSheet';

export interface CubeSheetStore {
  /** Nothing until the company first changes the starter sheet. */
  find(companyId: string): Promise<CubeSheet | undefined>;
  put(companyId: string, sheet: CubeSheet): Promise<void>;
}
