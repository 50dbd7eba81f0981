import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { LockBoundary } from '../components/lock/LockBoundary';
import { selectIsFocusMode } from '../store/playback/selectors';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TAB_OPTIONS = { headerShown: false };

// From iOS 26 a swipe anywhere goes back by default, which competes with the sliders.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// AppShell draws the tab bar, so that it stays over pushed screens.
const renderNothing = () => null;

const renderLockBoundary = ({ children }) => (
  <LockBoundary>{children}</LockBoundary>
);

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderNothing}>
      {TAB_ROUTES.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

export const RootNavigator = memo(function RootNavigator() {
  // The native screen beneath focus mode controls the system's bottom bar.
  const isFocusMode = useSelector(selectIsFocusMode);
  const screenOptions = {
    ...STACK_OPTIONS,
    autoHideHomeIndicator: isFocusMode,
    navigationBarHidden: isFocusMode,
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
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
