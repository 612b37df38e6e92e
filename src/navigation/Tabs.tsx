import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {BarsProvider} from '../context/bars';
import {useMember} from '../context/services';
import {EditorStack} from './EditorStack';
import {EventsStack} from './EventsStack';
import {HomeStack} from './HomeStack';
import {MoreStack} from './MoreStack';
import {QuizzesStack} from './QuizzesStack';
import {StoriesStack} from './StoriesStack';
import {TabBar} from './TabBar';
import type {TabParams} from './types';

const {Navigator, Screen} = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const isEditor = useMember()?.role === 'editor';
  return (
    <BarsProvider>
      <Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Screen name="HomeTab" component={HomeStack} />
        <Screen name="EventsTab" component={EventsStack} />
        <Screen name="StoriesTab" component={StoriesStack} />
        <Screen name="QuizzesTab" component={QuizzesStack} />
        <Screen name="MoreTab" component={MoreStack} />
        {isEditor && <Screen name="EditorTab" component={EditorStack} />}
      </Navigator>
    </BarsProvider>
  );
}
