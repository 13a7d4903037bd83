import { auth } from './es/auth';
import { common } from './es/common';
import { customerImport } from './es/customerImport';
import { customers } from './es/customers';
import { dispatch } from './es/dispatch';
import { estimates } from './es/estimates';
import { evidence } from './es/evidence';
import { exporting } from './es/exporting';
import { jobs } from './es/jobs';
import { labels } from './es/labels';
import { mail } from './es/mail';
import { navigation } from './es/navigation';
import { pickup } from './es/pickup';
import { pricing } from './es/pricing';
import { problems } from './es/problems';
import { reports } from './es/reports';
import { search } from './es/search';
import { settings } from './es/settings';
import { sync } from './es/sync';
import { today } from './es/today';
import type { Translation } from './Translation';

export const spanish: Translation = {
  auth,
  common,
  customerImport,
  customers,
  dispatch,
  estimates,
  evidence,
  exporting,
  jobs,
  labels,
  mail,
  navigation,
  pickup,
  pricing,
  problems,
  reports,
  search,
  settings,
  sync,
  today,
};
