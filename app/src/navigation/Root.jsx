import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';
import ErrorBoundary from '../components/ErrorBoundary';
import ToastHost from '../components/ToastHost';
import { useDevice } from '../runtime/useRuntime';
import { dark, light } from '../theme/palettes';
import { FONT_FILES } from '../theme/typography';
import { ThemeContext } from '../theme/useTheme';
import MemberNavigator from './MemberNavigator';
import VisitorNavigator from './VisitorNavigator';

export default function Root() {
  const device = useDevice();
  const { isRestored, member } = useSelector(state => state.session);
  const appearance = useSelector(state => state.appearance);
  const phoneScheme = useColorScheme();
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });

  if (!isRestored || !(hasFonts || fontError)) return null;

  const scheme = appearance === 'system' ? phoneScheme : appearance;
  const theme = scheme === 'dark' ? dark : light;

  return (
    <ThemeContext value={theme}>
      <View
        style={{ flex: 1, backgroundColor: theme.colors.page }}
        onLayout={() => device.hideSplash()}
      >
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <ErrorBoundary>
          {member ? (
            <MemberNavigator key={member.id + member.role} />
          ) : (
            <VisitorNavigator />
          )}
        </ErrorBoundary>
        <ToastHost />
      </View>
    </ThemeContext>
  );
}
