import type { Role } from '../../lib/api/types';
import type { Tone } from '../../lib/theme/colors';
import type { IconName } from '../ui/Icon';

interface MoreLink {
  route: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

interface MoreSection {
  title: string;
  links: MoreLink[];
}

const ALERT_CHECK_LINK: MoreLink = {
  route: '/alert-check',
  icon: 'notifications',
  tone: 'danger',
  title: 'Alert check',
  detail: 'Will this phone wake you?',
};

const REPORT_LINK: MoreLink = {
  route: '/export',
  icon: 'document-text',
  tone: 'brand',
  title: 'Care report',
  detail: 'A PDF or spreadsheet to share',
};

const APP_SECTION: MoreSection = {
  title: 'This app',
  links: [
    {
      route: '/permissions',
      icon: 'shield-checkmark',
      tone: 'exercise',
      title: 'Permissions',
      detail: 'What Kindose may use, and why',
    },
    {
      route: '/about',
      icon: 'information-circle',
      tone: 'exercise',
      title: 'About and safety',
      detail: 'Read before you rely on Kindose',
    },
  ],
};

export const MORE_SECTIONS: Record<Role, MoreSection[]> = {
  wearer: [
    {
      title: 'Therapy',
      links: [
        {
          route: '/settings',
          icon: 'options',
          tone: 'brand',
          title: 'Settings',
          detail: 'Units, calculator, limits and alarms',
        },
        {
          route: '/devices',
          icon: 'bluetooth',
          tone: 'brand',
          title: 'Patch and meter',
          detail: 'Pair, replace or remove',
        },
        {
          route: '/basal',
          icon: 'analytics',
          tone: 'insulin',
          title: 'Basal programs',
          detail: 'Rates, temporary, suspend',
        },
        {
          route: '/log/injection',
          icon: 'eyedrop',
          tone: 'insulin',
          title: 'Log an injection',
          detail: 'Insulin from a pen or syringe',
        },
      ],
    },
    {
      title: 'Care and alerts',
      links: [
        {
          route: '/sharing',
          icon: 'people',
          tone: 'carbs',
          title: 'Sharing',
          detail: 'The guardians who get your alerts',
        },
        ALERT_CHECK_LINK,
        REPORT_LINK,
      ],
    },
    APP_SECTION,
  ],
  guardian: [
    {
      title: 'People',
      links: [
        {
          route: '/following',
          icon: 'people',
          tone: 'carbs',
          title: 'People you follow',
          detail: 'Who shares with you',
        },
        {
          route: '/invites',
          icon: 'mail',
          tone: 'carbs',
          title: 'Invites',
          detail: 'Accept or decline',
        },
        REPORT_LINK,
      ],
    },
    {
      title: 'Alerts',
      links: [
        {
          route: '/preferences',
          icon: 'options',
          tone: 'brand',
          title: 'Preferences',
          detail: 'Glucose unit and no-data alert',
        },
        ALERT_CHECK_LINK,
      ],
    },
    APP_SECTION,
  ],
};
