import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { STACK_OPTIONS } from '../device/views/covered-screens';
import { DiscoverScreen } from '../screens/discover/discover-screen';
import { LAZY_SCREENS } from './lazy-screens';
import type { PantryStackParams, TabParams } from './routes';
import { renderScreenLayout } from './screen-layout';
import { TabFrame } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParams>();
const PantryStack = createNativeStackNavigator<PantryStackParams>();

function PantryNavigator() {
  return (
    <PantryStack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <PantryStack.Screen name="Pantry" component={LAZY_SCREENS.Pantry} />
      <PantryStack.Screen name="Matches" component={LAZY_SCREENS.Matches} />
    </PantryStack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      layout={(props) => <TabFrame {...props} />}
      tabBar={() => null}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Search" component={LAZY_SCREENS.Search} />
      <Tabs.Screen name="PantryTab" component={PantryNavigator} />
      <Tabs.Screen name="Plan" component={LAZY_SCREENS.Plan} />
      <Tabs.Screen name="List" component={LAZY_SCREENS.ShoppingList} />
    </Tabs.Navigator>
  );
}
