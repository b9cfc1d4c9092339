import { useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import { ThemeContext, useSystemTheme } from './src/hooks/useTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformServices } from './src/services/platformServices';
import { createAppStore } from './src/store';

export default function App({ services }: { services: PlatformServices }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const theme = useSystemTheme();
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            <RootNavigator />
          </SafeAreaProvider>
        </Provider>
      </ThemeContext>
    </ServicesContext>
  );
}
