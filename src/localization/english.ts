import { problemTexts, type ProblemCode } from '../../domain/problems';
import { auth } from './en/auth';
import { common } from './en/common';
import { customers } from './en/customers';
import { dispatch } from './en/dispatch';
import { estimates } from './en/estimates';
import { evidence } from './en/evidence';
import { jobs } from './en/jobs';
import { labels } from './en/labels';
import { mail } from './en/mail';
import { navigation } from './en/navigation';
import { pickup } from './en/pickup';
import { pricing } from './en/pricing';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { today } from './en/today';

// Widened, since which values a problem carries is known only when it arises.
const problems: Record<ProblemCode, string> = problemTexts;

export const english = {
  auth,
  common,
  customers,
  dispatch,
  estimates,
  evidence,
  jobs,
  labels,
  mail,
  navigation,
  pickup,
  pricing,
  problems,
  settings,
  sync,
  today,
};
