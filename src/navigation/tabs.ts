import { can, type Permission, type Role } from '../../domain/permissions';
import type { IconName } from '../components/primitives/Icon';
import type { TabRoute } from './routes';

type Outlined<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export interface Tab {
  name: TabRoute;
  /** Filled while the tab is open, and an outline otherwise. */
  icon: Outlined<IconName>;
  needs?: Permission;
  /** Routes that open within this tab. */
  holds?: readonly TabRoute[];
}

const TABS: readonly Tab[] = [
  { name: 'Today', icon: 'today', needs: 'readAllJobs' },
  { name: 'Customers', icon: 'people', needs: 'editCustomers' },
  { name: 'Estimates', icon: 'calculator', needs: 'readEstimates', holds: ['EstimateEditor'] },
  { name: 'Jobs', icon: 'briefcase', needs: 'readAllJobs' },
  { name: 'Dispatch', icon: 'calendar', needs: 'assignJobs' },
  { name: 'MyJobs', icon: 'clipboard', needs: 'joinCrew' },
  { name: 'Reports', icon: 'bar-chart', needs: 'manageCompany' },
  { name: 'Settings', icon: 'settings' },
];

/** In order. The app opens on the first. */
export const tabsFor = (role: Role) => TABS.filter(({ needs }) => !needs || can({ role }, needs));

export const tabHolds = (tab: Tab, route: string | undefined) =>
  [tab.name, ...(tab.holds ?? [])].some((name) => name === route);
