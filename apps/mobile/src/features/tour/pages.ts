import { t } from '@lingui/core/macro';
import { useMay, useRows } from '@/data/tour';
import { useUnread } from '@/features/notifications/unread';
import { useNewcomers } from '@/features/team/use-newcomers';
import {
  BellIcon,
  CalendarDaysIcon,
  FileTextIcon,
  MapIcon,
  TicketIcon,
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
  const pending = useRows('invitationRequest').filter(({ status }) => status === 'pending').length;
  const planning = [
    { path: 'team', label: t`Team`, icon: UserPlusIcon, count: newcomers },
    { path: 'places', label: t`Places`, icon: MapPinIcon },
    { path: 'import', label: t`Import dates`, icon: UploadIcon },
  ];
  return {
    tabs: [
      { path: 'dates', label: t`Dates`, icon: CalendarDaysIcon },
      { path: 'map', label: t`Map`, icon: MapIcon },
      { path: 'contacts', label: t`Contacts`, icon: UsersIcon },
      { path: 'documents', label: t`Documents`, icon: FileTextIcon },
    ],
    rest: [
      {
        path: 'invitations',
        label: t`Invitations`,
        icon: TicketIcon,
        count: useMay('invitation.decide') ? pending : 0,
      },
      { path: 'notifications', label: t`Notifications`, icon: BellIcon, count: useUnread().length },
      ...(useMay('person.save') ? planning : []),
      { path: 'settings', label: t`Settings`, icon: SettingsIcon },
    ],
  };
}
