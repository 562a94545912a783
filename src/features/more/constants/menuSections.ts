import { MANAGER_ROLES } from '@/features/workspace';
import type more from '@/i18n/locales/en/more.json';
import type { Role } from '@/services/api/types';
import type { IconName } from '@/shared/components';
import type { Tone } from '@/theme';

interface MenuLink {
  route: keyof typeof more.links;
  icon: IconName;
  tone: Tone;
  /** Every role sees a link that has none. */
  roles?: Role[];
}

interface MenuSection {
  name: keyof typeof more.sections;
  links: MenuLink[];
}

const MENU_SECTIONS: MenuSection[] = [
  {
    name: 'work',
    links: [
      {
        route: 'Buildings',
        icon: 'office-building-outline',
        tone: 'primary',
        roles: ['technician'],
      },
      {
        route: 'MyTable',
        icon: 'office-building-marker-outline',
        tone: 'primary',
        roles: MANAGER_ROLES,
      },
      { route: 'Plans', icon: 'repeat', tone: 'info', roles: MANAGER_ROLES },
      {
        route: 'Reports',
        icon: 'chart-bar',
        tone: 'success',
        roles: MANAGER_ROLES,
      },
      { route: 'Uploads', icon: 'cloud-upload-outline', tone: 'warning' },
    ],
  },
  {
    name: 'company',
    links: [
      {
        route: 'Users',
        icon: 'account-multiple-outline',
        tone: 'review',
        roles: ['admin'],
      },
      {
        route: 'Departments',
        icon: 'account-group-outline',
        tone: 'success',
        roles: MANAGER_ROLES,
      },
      {
        route: 'Templates',
        icon: 'format-list-checks',
        tone: 'info',
        roles: MANAGER_ROLES,
      },
      {
        route: 'Import',
        icon: 'table-arrow-down',
        tone: 'primary',
        roles: MANAGER_ROLES,
      },
      {
        route: 'CompanySettings',
        icon: 'cog-outline',
        tone: 'neutral',
        roles: ['admin'],
      },
    ],
  },
  {
    name: 'account',
    links: [{ route: 'ChangePassword', icon: 'key-outline', tone: 'neutral' }],
  },
];

export function getMenuSections(role: Role): MenuSection[] {
  return MENU_SECTIONS.map(section => ({
    ...section,
    links: section.links.filter(link => link.roles?.includes(role) ?? true),
  })).filter(section => section.links.length > 0);
}
