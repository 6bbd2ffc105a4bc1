import { AppText } from '@/components/AppText';
import { ListSection } from '@/components/ListSection';
import { MemberCounter } from '@/components/MemberCounter';
import { useOverlays } from '@/components/overlay/useOverlays';
import { reportSaveFailure } from '@/components/toast';
import { formatCount } from '@/domain/formatting';
import { MEMBER_TYPES, type MemberType } from '@/domain/model';
import { filterMembersByType } from '@/domain/squad';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import {
  addMember,
  removeMember,
  removeUnnamedMember,
} from '@/store/squadActions';

export function MemberCounterList() {
  const store = useAppStore();
  const overlays = useOverlays();
  const squad = useAppState(state => state.squad);

  async function removeOneMember(type: MemberType): Promise<void> {
    const namedMember = await removeUnnamedMember(store, type);
    if (!namedMember) {
      return;
    }
    // Queued taps can each reach the same named member; only the last question stays.
    overlays.dismissAll();
    const isConfirmed = await overlays.confirm({
      icon: 'person-remove-outline',
      title: `Remove ${namedMember.label}?`,
      message:
        'Your daily need and days of supply will be worked out without them.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(store, namedMember.id);
    }
  }

  function stepCount(type: MemberType, delta: 1 | -1): void {
    const action = delta === 1 ? addMember(store, type) : removeOneMember(type);
    action.catch(reportSaveFailure);
  }

  return (
    <>
      <ListSection
        title="Who you provide for"
        detail={formatCount(squad.length, 'person', 'people')}
      >
        {MEMBER_TYPES.map(type => (
          <MemberCounter
            key={type}
            type={type}
            count={filterMembersByType(squad, type).length}
            onStep={delta => stepCount(type, delta)}
          />
        ))}
      </ListSection>
      <AppText variant="caption" color="textMuted">
        Rates are per person per day. The water rates cover drinking only, so
        store extra for cooking and washing.
      </AppText>
    </>
  );
}
