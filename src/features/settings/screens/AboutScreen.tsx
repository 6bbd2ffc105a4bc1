import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/AppMark';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { spacing } from '@/theme';

import { APP_VERSION } from '../about/appVersion';
import { CreditRow } from '../about/CreditRow';
import { CONTENT_CREDITS, LIBRARY_CREDITS } from '../about/credits';
import { PRIVACY_FACTS } from '../about/privacyFacts';

export function AboutScreen() {
  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Privacy and licences" left={<BackButton />} />
      }
    >
      <View style={styles.identity}>
        <AppMark size={56} />
        <AppText variant="heading">Stockdays</AppText>
        <AppText variant="caption" color="textMuted">
          Version {APP_VERSION}
        </AppText>
      </View>
      <ListSection title="Privacy">
        {PRIVACY_FACTS.map(({ icon, title, text }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={text} />
        ))}
      </ListSection>
      <ListSection title="Credits">
        {CONTENT_CREDITS.map(credit => (
          <CreditRow key={credit.title} credit={credit} />
        ))}
      </ListSection>
      <ListSection title="Libraries">
        {LIBRARY_CREDITS.map(credit => (
          <CreditRow key={credit.title} credit={credit} />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
