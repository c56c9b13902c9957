import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from '@/app/navigation/routes';
import { TAB_NAMES, type TabParams } from '@/app/navigation/types';
import { SessionEffects } from '@/components/shell/SessionEffects';
import { TabBar } from '@/components/shell/TabBar';
import { useMe } from '@/hooks/useMe';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { user } = useMe();
  const tabs = TAB_NAMES[user.role].flatMap((name) => TABS.filter((tab) => tab.name === name));
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      <SessionEffects />
    </>
  );
}
