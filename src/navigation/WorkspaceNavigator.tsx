import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { hideMessage } from 'react-native-flash-message';
import { DeferredMount } from '../components/common/Deferred';
import { OrderPreview } from '../components/orders/detail/OrderPreview';
import { useServerSync } from '../hooks/app/useServerSync';
import { useTheme } from '../hooks/useTheme';
import { AccountDetailScreen } from '../screens/accounts/AccountDetailScreen';
import { AttachmentViewerScreen } from '../screens/orders/AttachmentViewerScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { pendingTapHandled, selectPendingTap } from '../store/slices/notificationsSlice';
import { selectIsUnlocked } from '../store/slices/sessionSlice';
import type { StackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** The screens of a signed-in user. */
export function WorkspaceNavigator(): ReactElement {
  useServerSync();
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const tap = useAppSelector(state => (selectIsUnlocked(state) ? selectPendingTap(state) : null));

  useLayoutEffect(() => {
    if (!isReady || !tap) return;
    navigationRef.navigate(
      'OrderDetail',
      { orderId: tap.orderId, alertId: tap.alertId },
      { pop: true },
    );
    dispatch(pendingTapHandled());
  }, [dispatch, isReady, navigationRef, tap]);

  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors } }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      // A toast about one order must not be read as the result for the next.
      onStateChange={() => hideMessage()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
        <Stack.Screen
          name="OrderDetail"
          component={OrderDetailScreen}
          // One screen per order: acknowledgements and typed text never pass to another order.
          getId={({ params }) => params.orderId}
          layout={({ route, navigation, children }) => (
            <DeferredMount
              fallback={<OrderPreview orderId={route.params.orderId} onBack={navigation.goBack} />}
            >
              {children}
            </DeferredMount>
          )}
        />
        <Stack.Screen name="AttachmentViewer" component={AttachmentViewerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
