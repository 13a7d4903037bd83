import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './routes';

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['ladewell://'],
  config: {
    path: 'app',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      Verify: 'verify',
      Join: 'join',
      Forgot: 'forgot',
      Reset: 'reset',
      CreateCompany: 'create-company',
      Tabs: {
        screens: {
          Today: 'today',
          Customers: 'customers/:customerId?',
          Estimates: 'estimates',
          EstimateEditor: 'estimates/:estimateId',
          Jobs: 'jobs/:jobId?',
          Dispatch: 'dispatch',
          MyJobs: 'my-jobs/:jobId?',
          Reports: 'reports',
          Settings: 'settings/:section?',
        },
      },
      Labels: 'jobs/:jobId/labels',
      Pickup: 'pickup/:jobId/:step?',
      Delivery: 'delivery/:jobId/:step?',
      Sync: 'sync',
      NotFound: '*',
    },
  },
};
