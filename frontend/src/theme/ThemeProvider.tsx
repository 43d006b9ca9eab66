import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { type ComponentProps, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { AppThemeContext, darkTheme, lightTheme } from './appTheme';
import { createPaperTheme } from './paperTheme';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <MaterialIcons name={name} color={color} size={size} />,
};

/** Provides the theme of the system colour scheme, and the portal host that dialogs render in. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
