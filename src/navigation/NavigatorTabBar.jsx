import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { TabBar } from '../components/nav/TabBar';
import { TabBarFade } from '../components/nav/TabBarFade';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

/** Connects the tab bar to the navigator, from outside it. */
export function NavigatorTabBar({ tabControllerRef }) {
  const navigation = useNavigation();
  const [routes, setRoutes] = useState([]);
  useEffect(
    () =>
      navigation.addListener('state', () =>
        setRoutes(navigation.getRootState()?.routes ?? []),
      ),
    [navigation],
  );

  function handleTabPress(screen) {
    tabControllerRef.current?.emitTabPress(screen);
    navigation.navigate('Tabs', { screen }, { pop: true });
  }

  const topRoute = STACK_ROUTES.find(
    ({ name }) => name === routes.at(-1)?.name,
  );
  return (
    !topRoute?.hidesTabBar && (
      <>
        <TabBarFade />
        <TabBar
          tabs={TAB_ROUTES}
          activeTabName={TAB_ROUTES[routes[0]?.state?.index ?? 0].name}
          onTabPress={handleTabPress}
        />
      </>
    )
  );
}
