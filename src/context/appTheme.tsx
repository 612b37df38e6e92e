import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider, useTheme, type MD3Theme} from 'react-native-paper';
import {themes} from '../theme/createTheme';
import {useAppSelector, usePlatform} from './services';

const AppThemeContext = createContext(themes.light);

export function AppThemeProvider({children}: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useAppSelector(state => state.settings.theme);
  const theme = themes[choice === 'system' ? systemScheme : choice];
  // Importing MD3LightTheme as the base would bundle every Paper component.
  const paperTheme = useTheme<MD3Theme>(theme.paperOverrides);
  const {device} = usePlatform();
  useEffect(() => device.setColorScheme(choice), [device, choice]);
  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </AppThemeContext>
  );
}

export const useAppTheme = () => useContext(AppThemeContext);
