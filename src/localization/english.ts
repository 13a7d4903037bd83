import { problemTexts, type ProblemCode } from '../../domain/problems';
import { auth } from './en/auth';
import { common } from './en/common';
import { customerImport } from './en/customerImport';
import { customers } from './en/customers';
import { dispatch } from './en/dispatch';
import { estimates } from './en/estimates';
import { evidence } from './en/evidence';
import { exporting } from './en/exporting';
import { jobs } from './en/jobs';
import { labels } from './en/labels';
import { mail } from './en/mail';
import { navigation } from './en/navigation';
import { pickup } from './en/pickup';
import { pricing } from './en/pricing';
import { reports } from './en/reports';
import { search } from './en/search';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { today } from './en/today';

// Widened, since which values a problem carries is known only when it arises.
const problems: Record<ProblemCode, string> = problemTexts;

export const english = {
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
