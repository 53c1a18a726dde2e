import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { AlarmSetupScreen } from './AlarmSetupScreen';
import { BoardScreen } from './BoardScreen';
import { guardScreen } from './guardScreen';
import { LiveScreen } from './LiveScreen';
import { MetroMapScreen } from './MetroMapScreen';
import { PnrScreen } from './PnrScreen';
import { linking, type StackParams } from './routes';
import { ScheduleScreen } from './ScheduleScreen';
import { SeatsScreen } from './SeatsScreen';
import { Tabs } from './tabs/Tabs';
import { TrainsScreen } from './TrainsScreen';

const Stack = createNativeStackNavigator<StackParams>();

export function Navigation() {
  const { t } = useWording();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: usePalette().page },
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('app_name') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Live" component={LiveScreen} />
        <Stack.Screen name="Pnr" component={PnrScreen} />
        <Stack.Screen name="Seats" component={SeatsScreen} />
        <Stack.Screen name="Trains" component={TrainsScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="AlarmSetup" component={AlarmSetupScreen} />
        <Stack.Screen name="MetroMap" component={MetroMapScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
