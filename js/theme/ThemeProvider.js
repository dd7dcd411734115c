import {useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme} from './libraryThemes';
import {darkTheme, lightTheme, ThemeContext} from './useTheme';

/** Follows the system's colour scheme. Paper's provider also supplies the safe-area insets. */
export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext.Provider>
  );
}
