import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { TabBar } from '../components/nav/TabBar';
import { TabBarFade } from '../components/nav/TabBarFade';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const hidesTabBar = routeName =>
  STACK_ROUTES.some(route => route.name === routeName && route.hidesTabBar);

/** Connects the tab bar to the navigator, from outside it. */
export function NavigatorTabBar({ tabControllerRef }) {
  const navigation = useNavigation();
  const [tabIndex, setTabIndex] = useState(0);
  const [isHidden, setIsHidden] = useState(false);
  useEffect(
    () =>
      navigation.addListener('state', () => {
        const routes = navigation.getRootState()?.routes ?? [];
        setTabIndex(routes[0]?.state?.index ?? 0);
        setIsHidden(hidesTabBar(routes.at(-1)?.name));
      }),
    [navigation],
  );

  if (isHidden) {
    return null;
  }
  return (
    <>
      <TabBarFade />
      <TabBar
        tabs={TAB_ROUTES}
        activeTabName={TAB_ROUTES[tabIndex].name}
        onTabPress={name => tabControllerRef.current?.pressTab(name)}
      />
    </>
  );
}
