import { SearchBox } from '@/components/home/SearchBox';
import { Tiles } from '@/components/home/Tiles';
import { ClockNotice } from '@/components/shared/ClockNotice';
import { DownloadProgress } from '@/components/shared/DownloadProgress';
import { SampleSwitch } from '@/components/shared/SampleSwitch';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import { useStartUpStage } from '../startUp';
import { AboveTiles, BelowTiles, SampleBadge } from './HomeSections';
import { PinnedCommutes } from './PinnedCommutes';
import { useHomeNavigation } from './useHomeNavigation';

export function HomeScreen() {
  const { t } = useWording();
  const { navigation, open, openPnr } = useHomeNavigation();
  const isLoaded = useStartUpStage() === 'loaded';

  return (
    <Screen title={t('app_name')} leading={<Logo />} actions={isLoaded && <SampleBadge />}>
      <SearchBox onOpen={open}>
        {isLoaded && <ClockNotice />}
        {isLoaded && <AboveTiles />}
        <Tiles
          onOpen={(screen) => (screen === 'Pnr' ? openPnr(null) : navigation.navigate(screen))}
        />
        {isLoaded && <PinnedCommutes />}
        {isLoaded && <DownloadProgress withOfflineCopy />}
        {isLoaded && <SampleSwitch to="real" />}
        {isLoaded && <BelowTiles />}
        {isLoaded && <SampleSwitch to="sample" />}
      </SearchBox>
    </Screen>
  );
}
