import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { SCREENS } from '@/app/navigation/routes';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import type { Audience, RootParams } from '@/app/navigation/types';
import { Column } from '@/components/Layout';
import { QueryFallback } from '@/components/QueryFallback';
import { SheetHost } from '@/components/shell/SheetHost';
import { colors } from '@/constants/theme';
import { useMeQuery } from '@/hooks/useMe';
import { useSessionStore } from '@/store/session';

const Stack = createNativeStackNavigator<RootParams>();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

function AudienceNavigator({ audience }: { audience: Audience }) {
  const screens = SCREENS.filter((screen) => screen.audiences.includes(audience));
  return (
    <NavigationContainer key={audience} theme={THEME} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {(audience === 'worker' || audience === 'clinic') && (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          )}
          {screens.map(({ name, component }) => (
            // ScreenDefinition has already matched each component to its route's parameters.
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  const meQuery = useMeQuery();
  if (!meQuery.data) {
    return (
      <Column fill justify="center">
        <QueryFallback query={meQuery} />
      </Column>
    );
  }
  const { user, profile, clinic } = meQuery.data;
  return <AudienceNavigator audience={profile || clinic ? user.role : 'setup'} />;
}

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return isSignedIn ? <SignedInNavigator /> : <AudienceNavigator audience="guest" />;
}
