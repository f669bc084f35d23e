import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BackButton from '../components/BackButton';
import SheetHost from '../components/SheetHost';
import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const Stack = createNativeStackNavigator();

const font = fontFamily => ({ fontFamily, fontWeight: 'normal' });

const toNavigationTheme = ({ colors, isDark }) => ({
  dark: isDark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.hairline,
    notification: colors.button,
  },
  fonts: {
    regular: font(FONTS.regular),
    medium: font(FONTS.semiBold),
    bold: font(FONTS.bold),
    heavy: font(FONTS.bold),
  },
});

const SCREEN_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONTS.bold, fontSize: 17 },
  headerLeft: () => <BackButton />,
};

/** `screens` maps each route's name to `{ component, ...options }`. The first is the root. */
export default function ThemedStack({ screens, initialState }) {
  const theme = useTheme();

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      initialState={initialState}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {Object.entries(screens).map(([name, { component, ...options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
            />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
