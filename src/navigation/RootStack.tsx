import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';

import Camera from '../screens/Camera/Camera';
import Editor from '../screens/Editor/Editor';
import Encyclopedia from '../screens/Encyclopedia/Encyclopedia';
import Glossary from '../screens/Glossary/Glossary';
import History from '../screens/History/History';
import Home from '../screens/Home/Home';
import Learn from '../screens/Learn/Learn';
import Lesson from '../screens/Lesson/Lesson';
import Lessons from '../screens/Lessons/Lessons';
import Questions from '../screens/Questions/Questions';
import Result from '../screens/Result/Result';
import ScoreTable from '../screens/ScoreTable/ScoreTable';
import Settings from '../screens/Settings/Settings';
import TableDisplay from '../screens/TableDisplay/TableDisplay';
import YakuDetail from '../screens/YakuDetail/YakuDetail';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

// The `orientation` option stays unset because it overrides the orientation service on Android.
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'ios_from_right',
};
const ROTATING_SCREEN_OPTIONS: NativeStackNavigationOptions = { animation: 'fade' };
// From iOS 26 a right swipe anywhere closes the screen, which would override a page or row swipe.
const SWIPEABLE_SCREEN_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={Home} />
      <Stack.Screen name="Camera" component={Camera} options={ROTATING_SCREEN_OPTIONS} />
      <Stack.Screen name="Editor" component={Editor} />
      <Stack.Screen name="Questions" component={Questions} />
      <Stack.Screen name="Result" component={Result} />
      <Stack.Screen
        name="TableDisplay"
        component={TableDisplay}
        options={ROTATING_SCREEN_OPTIONS}
      />
      <Stack.Screen name="History" component={History} options={SWIPEABLE_SCREEN_OPTIONS} />
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen name="Learn" component={Learn} />
      <Stack.Screen name="Lessons" component={Lessons} />
      <Stack.Screen name="Lesson" component={Lesson} options={SWIPEABLE_SCREEN_OPTIONS} />
      <Stack.Screen name="Encyclopedia" component={Encyclopedia} />
      <Stack.Screen name="YakuDetail" component={YakuDetail} />
      <Stack.Screen name="ScoreTable" component={ScoreTable} />
      <Stack.Screen name="Glossary" component={Glossary} />
    </Stack.Navigator>
  );
}

export default memo(RootStack);
