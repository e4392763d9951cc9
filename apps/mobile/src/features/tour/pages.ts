import { t } from '@lingui/core/macro';
import { useMay } from '@/data/tour';
import { useNewcomers } from '@/features/team/use-newcomers';
import {
  CalendarDaysIcon,
  MapPinIcon,
  SettingsIcon,
  UploadIcon,
  UserPlusIcon,
  UsersIcon,
  type Icon,
} from '@/ui/icons';

export interface Page {
  path: string;
  label: string;
  icon: Icon;
  count?: number;
}

/** `tabs` have a tab of their own on a phone; the rest are under More. A side rail shows all. */
export function usePages(): { tabs: Page[]; rest: Page[] } {
  const newcomers = useNewcomers().length;
  const planning = [
    { path: 'team', label: t`Team`, icon: UserPlusIcon, count: newcomers },
    { path: 'places', label: t`Places`, icon: MapPinIcon },
    { path: 'import', label: t`Import dates`, icon: UploadIcon },
  ];
  return {
    tabs: [
      { path: 'dates', label: t`Dates`, icon: CalendarDaysIcon },
      { path: 'contacts', label: t`Contacts`, icon: UsersIcon },
    ],
    rest: [
      ...(useMay('person.save') ? planning : []),
      { path: 'settings', label: t`Settings`, icon: SettingsIcon },
    ],
  };
}
