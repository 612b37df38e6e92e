import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {themes} from '../theme/createTheme';
import {useAppSelector, usePlatform} from './services';

const AppThemeContext = createContext(themes.light);

export function AppThemeProvider({children}: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useAppSelector(state => state.settings.theme);
  const theme = themes[choice === 'system' ? systemScheme : choice];
  const {device} = usePlatform();
  useEffect(() => device.setColorScheme(choice), [device, choice]);
  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </AppThemeContext>
  );
}

export const useAppTheme = () => useContext(AppThemeContext);
