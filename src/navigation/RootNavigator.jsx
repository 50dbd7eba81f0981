import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useImperativeHandle } from 'react';
import { useSelector } from 'react-redux';
import { LockBoundary } from '../components/lock/LockBoundary';
import { selectIsFocusMode } from '../store/playback/selectors';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TAB_OPTIONS = { headerShown: false };

// From iOS 26 a swipe anywhere goes back by default, which competes with the sliders.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const renderLockBoundary = ({ children }) => (
  <LockBoundary>{children}</LockBoundary>
);

// AppShell draws the tab bar, so that it stays over pushed screens. Only the
// navigator's `tabBar` slot can emit the `tabPress` that `useScrollToTop` handles.
function TabPressEmitter({ ref, navigation, state }) {
  useImperativeHandle(ref, () => ({
    emitTabPress: routeName =>
      navigation.emit({
        type: 'tabPress',
        target: state.routes.find(({ name }) => name === routeName).key,
      }),
  }));
  return null;
}

function TabNavigator({ emitterRef }) {
  const renderTabBar = tabBarProps => (
    <TabPressEmitter ref={emitterRef} {...tabBarProps} />
  );
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      {TAB_ROUTES.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

export const RootNavigator = memo(function RootNavigator({ tabEmitterRef }) {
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
        {() => <TabNavigator emitterRef={tabEmitterRef} />}
      </Stack.Screen>
      {STACK_ROUTES.map(({ name, getComponent, isProtected }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          layout={isProtected ? renderLockBoundary : undefined}
        />
      ))}
    </Stack.Navigator>
  );
});
