import { t } from '@lingui/core/macro';
import { router, usePathname, useSegments } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTour } from '@/data/tour';
import { ChevronsUpDownIcon, MenuIcon } from '@/ui/icons';
import { Column } from '@/ui/layout';
import { railStyles, SideRail, TabBar, type Destination } from '@/ui/navigation';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { useColors, useWide } from '@/ui/theme';
import { usePages, type Page } from './pages';

function useDestinations(pages: Page[]): Destination[] {
  const { to } = useTour();
  const pathname = usePathname();
  // From an editor, a link closes it (which asks about unsaved typing) and opens nothing above it.
  const go = useSegments().some((segment) => segment === '(tabs)')
    ? router.navigate
    : router.dismissTo;
  return pages.map(({ path, ...page }) => ({
    ...page,
    href: to(path),
    onPress: () => go(to(path)),
    current: pathname.startsWith(to(path)),
  }));
}

export function TourRail(): ReactNode {
  const colors = useColors();
  const { name } = useTour().tour;
  const { tabs, rest } = usePages();
  const switcher = (
    <Tappable
      href="/my-tours"
      onPress={() => router.dismissTo('/my-tours')}
      aria-label={t`${name}: go to My tours`}
      activeColor={colors.raised}
      style={[railStyles.link, { marginBottom: 8 }]}
    >
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
      </Column>
      <ChevronsUpDownIcon size={16} color={colors.muted} />
    </Tappable>
  );
  return <SideRail top={switcher} links={useDestinations([...tabs, ...rest])} />;
}

function TourTabBar(): ReactNode {
  const { tabs, rest } = usePages();
  const count = rest.reduce((sum, page) => sum + (page.count ?? 0), 0);
  const destinations = useDestinations([
    ...tabs,
    { path: 'more', label: t`More`, icon: MenuIcon, count },
  ]);
  const underMore = !destinations.some(({ current }) => current);
  return (
    <TabBar
      tabs={destinations.map((tab, n) =>
        underMore && n === tabs.length ? { ...tab, current: true } : tab,
      )}
    />
  );
}

export function TourTabs(): ReactNode {
  const wide = useWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={() => (wide ? null : <TourTabBar />)}
    />
  );
}
