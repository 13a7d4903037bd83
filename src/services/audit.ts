import type { AuditEntry, AuditQuery } from '../../domain/accounts/audit';
import { getPage, type Api } from './api';

export const listAudit = (api: Api, query: AuditQuery) => getPage<AuditEntry>(api, '/audit', query);
