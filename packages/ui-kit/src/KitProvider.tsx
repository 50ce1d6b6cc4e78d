import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon, type IconName } from './basics/Icon';
import { layout } from './basics/layout';
import { OverlayOutlet } from './overlays/OverlayOutlet';
import { OverlayProvider } from './overlays/OverlayProvider';
import { toPaperTheme } from './theme/paperTheme';
import { darkTheme, lightTheme } from './theme/themes';
import { ThemeContext } from './theme/useTheme';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

/** The root of the app: theme, safe areas, keyboard, gestures, toasts and dialogs. On a wide screen, a centred column. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = toPaperTheme(theme);
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: theme.colors.border }]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <OverlayProvider>
                <View style={[layout.column, { backgroundColor: theme.colors.page }]}>
                  {children}
                  <OverlayOutlet />
                </View>
              </OverlayProvider>
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
