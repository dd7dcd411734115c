import {createStackNavigator} from '@react-navigation/stack';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

/** Options for a screen that slides up and fills the display. */
export const MODAL_OPTIONS = {animation: 'slide_from_bottom', gestureEnabled: false};

/** A stack of `screens` (`[{name, component, options?}]`) that opens on the first. Each screen draws its own header. */
export function ScreenStack({screens}) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {screens.map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
