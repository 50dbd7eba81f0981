import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useImperativeHandle, useState } from 'react';
import { Provider as StoreProvider, useSelector, useStore } from 'react-redux';
import { LockBoundary } from '../components/lock/LockBoundary';
import { selectIsFocusMode } from '../store/playback/selectors';
import { createRouteStore } from './createRouteStore';
import { DeletedRowBoundary } from './DeletedRowBoundary';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TAB_OPTIONS = { headerShown: false };

// From iOS 26 a swipe anywhere goes back by default, which competes with the sliders.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function RouteStoreProvider({ navigation, route, children }) {
  const store = useStore();
  const [routeStore] = useState(() =>
    createRouteStore(store, { navigation, route }),
  );
  return (
    <StoreProvider store={routeStore}>
      <DeletedRowBoundary>{children}</DeletedRowBoundary>
    </StoreProvider>
  );
}

const renderRoute = ({ navigation, route, children }) => (
  <RouteStoreProvider navigation={navigation} route={route}>
    {children}
  </RouteStoreProvider>
);

const renderProtectedRoute = ({ navigation, route, children }) => (
  <RouteStoreProvider navigation={navigation} route={route}>
    <LockBoundary>{children}</LockBoundary>
  </RouteStoreProvider>
);

// AppShell draws the tab bar, so that it stays over pushed screens. Only the
// navigator's `tabBar` slot can emit the `tabPress` that `useScrollToTop` handles.
function TabController({ ref, navigation }) {
  const findRoute = routeName =>
    navigation.getState().routes.find(({ name }) => name === routeName);
  useImperativeHandle(ref, () => ({
    pressTab(routeName) {
      navigation.emit({ type: 'tabPress', target: findRoute(routeName).key });
      // An action on the parent stack renders both navigators twice.
      if (navigation.isFocused()) {
        navigation.jumpTo(routeName);
      } else {
        navigation.navigate('Tabs', { screen: routeName }, { pop: true });
      }
    },
    preloadTab: routeName =>
      navigation.preload(routeName, findRoute(routeName).params),
  }));
  return null;
}

function TabNavigator({ controllerRef }) {
  const renderTabBar = tabBarProps => (
    <TabController ref={controllerRef} {...tabBarProps} />
  );
  return (
    <Tab.Navigator
      screenOptions={TAB_OPTIONS}
      screenLayout={renderRoute}
      tabBar={renderTabBar}
    >
      {TAB_ROUTES.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

export function RootNavigator({ tabControllerRef }) {
  // The native screen beneath focus mode controls the system's bottom bar.
  const isFocusMode = useSelector(selectIsFocusMode);
  const screenOptions = {
    ...STACK_OPTIONS,
    autoHideHomeIndicator: isFocusMode,
    navigationBarHidden: isFocusMode,
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs">
        {() => <TabNavigator controllerRef={tabControllerRef} />}
      </Stack.Screen>
      {STACK_ROUTES.map(({ name, getComponent, isProtected, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={options}
          layout={isProtected ? renderProtectedRoute : renderRoute}
        />
      ))}
    </Stack.Navigator>
  );
}
