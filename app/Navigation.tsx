import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { noteFirstHistoryEntry } from '@/src/device/browserBack';
import { guardScreen } from './guardScreen';
import { LaterScreen } from './LaterScreen';
import { linking, type StackParams } from './routes';
import { continueStartUp } from './startUp';
import { Tabs } from './tabs/Tabs';
import { TappedNoticeOpener } from './TappedNoticeOpener';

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
      onReady={() => {
        noteFirstHistoryEntry();
        continueStartUp();
      }}
      documentTitle={{ formatter: () => t('app_name') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Live" component={LaterScreen} />
        <Stack.Screen name="Pnr" component={LaterScreen} />
        <Stack.Screen name="Journeys" component={LaterScreen} />
        <Stack.Screen name="Journey" component={LaterScreen} />
        <Stack.Screen name="Seats" component={LaterScreen} />
        <Stack.Screen name="Trains" component={LaterScreen} />
        <Stack.Screen name="SeatsAcross" component={LaterScreen} />
        <Stack.Screen name="Board" component={LaterScreen} />
        <Stack.Screen name="Schedule" component={LaterScreen} />
        <Stack.Screen name="AlarmSetup" component={LaterScreen} />
        <Stack.Screen name="MetroMap" component={LaterScreen} />
      </Stack.Navigator>
      <TappedNoticeOpener />
    </NavigationContainer>
  );
}
