import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Earth from 'lucide-react-native/icons/earth';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ComponentType, Fragment, type ReactNode, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerContext } from '../kit/screen-chrome';
import { useUiPorts } from '../ports';
import { TAB_BAR_HEIGHT, type Theme, useTheme } from '../theme';
import type { TabName, TabRoutes } from './routes';
import { SCREENS } from './screens';

const TABS: { name: TabName; icon: LucideIcon }[] = [
  { name: 'Dashboard', icon: ChartPie },
  { name: 'Apps', icon: LayoutGrid },
  { name: 'Map', icon: Earth },
  { name: 'Shield', icon: ShieldCheck },
  { name: 'Control', icon: SlidersHorizontal },
];

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator();

// `SCREENS` pairs each name with the right props, which `Object.entries` forgets.
const stackScreens = Object.entries(SCREENS).map(([name, component]) => (
  <Stack.Screen key={name} name={name} component={component as ComponentType} />
));

type Wrapper = ComponentType<{ children: ReactNode }>;

function TabStack({ root, Boundary }: { root: TabName; Boundary: Wrapper }) {
  const { colors } = useTheme();
  const { stackOptions } = useUiPorts();
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenLayout={({ children }) => <Boundary>{children}</Boundary>}
      screenOptions={{
        title: '',
        headerBackButtonDisplayMode: 'minimal',
        headerBackButtonMenuEnabled: false,
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        ...stackOptions,
      }}
    >
      {stackScreens}
    </Stack.Navigator>
  );
}

const navigationTheme = ({ dark, colors, tones }: Theme) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: tones.blue.text,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.separator,
    notification: tones.red.solid,
  },
});

interface NavigationProps {
  /** Shown at the top of every screen. */
  banner?: ReactNode;
  /** Wraps each screen, so that one that crashes leaves the bars standing. */
  ScreenBoundary?: Wrapper;
  /** What has to navigate without being a screen. */
  children?: ReactNode;
}

export function Navigation({ banner, ScreenBoundary = Fragment, children }: NavigationProps) {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <BannerContext value={banner}>
      <NavigationContainer theme={useMemo(() => navigationTheme(theme), [theme])}>
        <Tabs.Navigator
          screenOptions={{
            headerShown: false,
            tabBarInactiveTintColor: theme.colors.secondary,
            tabBarLabelPosition: 'below-icon',
            tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          }}
        >
          {TABS.map(({ name, icon: Icon }) => (
            <Tabs.Screen
              key={name}
              name={`${name}Tab`}
              options={{
                title: name,
                tabBarIcon: ({ color, focused }) => (
                  <Icon size={24} color={color} strokeWidth={focused ? 2.3 : 1.8} />
                ),
              }}
            >
              {() => <TabStack root={name} Boundary={ScreenBoundary} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
        {children}
      </NavigationContainer>
    </BannerContext>
  );
}
