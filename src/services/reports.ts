import { reportsSchema, type Period, type Reports } from '../../domain/reports/report';
import { call, type Api } from './api';

export const getReports = (api: Api, period: Period) =>
  call<Reports>(api, { url: '/reports', params: period }, reportsSchema);
