import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { ToastHost } from '../../components/Toasts';
import { navigationTheme } from '../../styles/theme';
import ClaimDraftHandler from '../claims/ClaimDraftHandler';
import PushHandler from '../notifications/PushHandler';
import LeaseScope from './LeaseScope';
import { stackRoutes } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const renderInLeaseScope = ({ children }) => <LeaseScope>{children}</LeaseScope>;

/** The signed-in app: the tabs, inside a stack of detail screens. */
export default function MainNavigator() {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderInLeaseScope}>
          {stackRoutes.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <PushHandler navigation={navigationRef} />}
      {isReady && <ClaimDraftHandler navigation={navigationRef} />}
      <ToastHost />
    </NavigationContainer>
  );
}
