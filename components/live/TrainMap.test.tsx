import { onlineManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { mapScene } from '@/src/domain/live/mapScene';
import { adaptSchedule, liveAt } from '@/test/live/adapted';
import { TrainMap } from './TrainMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test.each([
  { os: 'android', hasMapsKey: true, isOnline: true, hasTiles: true },
  { os: 'android', hasMapsKey: false, isOnline: true, hasTiles: false },
  { os: 'ios', hasMapsKey: false, isOnline: true, hasTiles: true },
  { os: 'ios', hasMapsKey: true, isOnline: false, hasTiles: false },
])('%j', async ({ os, hasMapsKey, isOnline, hasTiles }) => {
  jest.replaceProperty(Platform, 'OS', os);
  Constants.expoConfig.extra.hasMapsKey = hasMapsKey;
  onlineManager.setOnline(isOnline);
  const live = await liveAt('2025-10-07T10:50+05:30');
  const { path } = await adaptSchedule();
  render(<TrainMap scene={mapScene(live, { path, toCode: 'MAO' }, 'whole')} />);

  const markers = screen.getByLabelText('Map of the route').findAllByType('MapMarker');
  const atKota = { latitude: 25.224, longitude: 75.881 };
  const myStop = { latitude: 15.268, longitude: 73.971 };
  expect(markers.map((marker) => marker.props.coordinate)).toEqual(
    hasTiles ? [myStop, atKota] : [],
  );
});
