import { guides } from '@/assets/guides';
import { AppText } from '@/components/AppText';
import { GUIDE_GROUP_LABELS, GUIDE_GROUPS } from '@/domain/guide';

import { GuideSection } from './GuideSection';
import { UrgentShortcuts } from './UrgentShortcuts';

export function GuideCatalogue() {
  return (
    <>
      <UrgentShortcuts />
      {GUIDE_GROUPS.map(group => (
        <GuideSection
          key={group}
          title={GUIDE_GROUP_LABELS[group]}
          guides={guides.filter(guide => guide.group === group)}
        />
      ))}
      <AppText variant="caption" color="textMuted" align="center">
        These guides are general information and have not been reviewed by a
        clinician. In an emergency, call for help and follow what you are told.
      </AppText>
    </>
  );
}
