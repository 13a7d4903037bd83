import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Stands in for the id of an estimate that has not been saved yet. */
export const NEW_ESTIMATE = 'new';

// Anyone can type an address, so params are plain strings and each screen checks its own.

export type TabParams = {
  Today: undefined;
  Customers: { customerId?: string } | undefined;
  Estimates: undefined;
  EstimateEditor: { estimateId: string; customerId?: string; draft?: string };
  Jobs: { jobId?: string } | undefined;
  Dispatch: { date?: string; view?: string } | undefined;
  MyJobs: { jobId?: string } | undefined;
  Reports: undefined;
  Settings: { section?: string } | undefined;
};

type MailedCode = { email?: string; code?: string } | undefined;

export type RootParams = {
  SignIn: undefined;
  SignUp: undefined;
  Verify: MailedCode;
  Join: MailedCode;
  Forgot: { email?: string } | undefined;
  Reset: MailedCode;
  CreateCompany: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Labels: { jobId: string };
  Pickup: { jobId: string; step?: string };
  Delivery: { jobId: string; step?: string };
  Sync: undefined;
  NotFound: undefined;
};

export const WIZARD_ROUTES = { pickup: 'Pickup', delivery: 'Delivery' } as const;

export type TabRoute = keyof TabParams;

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type TabScreenProps<Name extends TabRoute> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootParams>
>;
