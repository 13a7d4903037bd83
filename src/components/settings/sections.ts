import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { User } from '../../../domain/accounts/user';
import { can, type Permission } from '../../../domain/permissions';
import { DataSection } from '../exports/DataSection';
import type { IconName } from '../primitives/Icon';
import { CompanySection } from './company/CompanySection';
import { ConnectSection } from './connect/ConnectSection';
import { CubeSheetSection } from './cubeSheet/CubeSheetSection';
import { LogSection } from './log/LogSection';
import { ProfileSection } from './profile/ProfileSection';
import { RatesSection } from './rates/RatesSection';
import { SecuritySection } from './security/SecuritySection';
import { TeamSection } from './team/TeamSection';
import { TrucksSection } from './trucks/TrucksSection';

export interface SettingsSection {
  /** The last part of its address. */
  key: string;
  icon: IconName;
  words(t: TFunction): [title: string, caption: string];
  /** Sections that need a permission are listed as the company's, the others as one's own. */
  needs?: Permission;
  Section: ComponentType;
}

const SECTIONS: readonly SettingsSection[] = [
  {
    key: 'profile',
    icon: 'person-outline',
    words: (t) => [t('settings.profile.title'), t('settings.profile.caption')],
    Section: ProfileSection,
  },
  {
    key: 'security',
    icon: 'lock-closed-outline',
    words: (t) => [t('settings.security.title'), t('settings.security.caption')],
    Section: SecuritySection,
  },
  {
    key: 'connect',
    icon: 'qr-code-outline',
    words: (t) => [t('settings.connect.title'), t('settings.connect.caption')],
    Section: ConnectSection,
  },
  {
    key: 'team',
    icon: 'people-outline',
    words: (t) => [t('settings.team.title'), t('settings.team.caption')],
    needs: 'manageCompany',
    Section: TeamSection,
  },
  {
    key: 'trucks',
    icon: 'truck-outline',
    words: (t) => [t('settings.trucks.title'), t('settings.trucks.caption')],
    needs: 'manageCompany',
    Section: TrucksSection,
  },
  {
    key: 'rates',
    icon: 'pricetag-outline',
    words: (t) => [t('settings.rates.title'), t('settings.rates.caption')],
    needs: 'manageCompany',
    Section: RatesSection,
  },
  {
    key: 'cube-sheet',
    icon: 'cube-outline',
    words: (t) => [t('pricing.cubeSheet.title'), t('pricing.cubeSheet.caption')],
    needs: 'manageCompany',
    Section: CubeSheetSection,
  },
  {
    key: 'company',
    icon: 'business-outline',
    words: (t) => [t('settings.company.title'), t('settings.company.caption')],
    needs: 'manageCompany',
    Section: CompanySection,
  },
  {
    key: 'log',
    icon: 'reader-outline',
    words: (t) => [t('settings.log.title'), t('settings.log.caption')],
    needs: 'manageCompany',
    Section: LogSection,
  },
  {
    key: 'data',
    icon: 'download-outline',
    words: (t) => [t('exporting.title'), t('exporting.caption')],
    needs: 'manageCompany',
    Section: DataSection,
  },
];

export const sectionsFor = (user: User) =>
  SECTIONS.filter(({ needs }) => !needs || can(user, needs));
