import { AlertSettingsRows } from '@/components/AlertSettingsRows';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { APP_VERSION } from '../about/appVersion';
import { BackupRows } from '../components/BackupRows';
import { DefaultReminderRow } from '../components/DefaultReminderRow';
import { EraseRow } from '../components/EraseRow';
import { SpreadsheetRows } from '../spreadsheet/SpreadsheetRows';

export function SettingsScreen() {
  const navigation = useRootNavigation();

  return (
    <ScrollScreen
      header={<ScreenHeader title="Settings" left={<BackButton />} />}
    >
      <ListSection title="Alerts">
        <DefaultReminderRow />
        <AlertSettingsRows />
      </ListSection>
      <ListSection title="Your data" detail="Stays on this phone">
        <BackupRows />
        <SpreadsheetRows />
      </ListSection>
      <ListSection title="Help">
        <ListRow
          icon="play-outline"
          title="Replay the tour"
          onPress={() => navigation.navigate('TourReplay')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy and licences"
          subtitle={`Version ${APP_VERSION}`}
          onPress={() => navigation.navigate('About')}
        />
      </ListSection>
      <ListCard>
        <EraseRow />
      </ListCard>
    </ScrollScreen>
  );
}
