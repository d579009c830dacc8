import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {SheetHost} from '../components/ui';
import {navigationTheme} from '../theme/libraryThemes';
import type {StageScreens} from './screenMaps';

// ScreenMap has already checked each component against its route's parameters.
const Stack = createNativeStackNavigator();

export function StackNavigator({screens}: {screens: StageScreens}): React.JSX.Element {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <SheetHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
