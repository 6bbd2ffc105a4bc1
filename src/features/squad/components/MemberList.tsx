import { Icon } from '@/components/Icon';
import { MEMBER_TYPE_ICONS } from '@/components/iconNames';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useOverlays } from '@/components/overlay/useOverlays';
import { MEMBER_TYPE_LABELS } from '@/domain/labels';
import type { SquadMember } from '@/domain/model';
import { listMembers } from '@/domain/squad';
import { memberLabelSchema } from '@/domain/validation';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { renameMember } from '@/store/squadActions';

export function MemberList() {
  const store = useAppStore();
  const overlays = useOverlays();
  const squad = useAppState(state => state.squad);

  function promptForName({ id, type, label }: SquadMember): void {
    void overlays.prompt({
      icon: MEMBER_TYPE_ICONS[type],
      title: `Name this ${MEMBER_TYPE_LABELS[type].toLowerCase()}`,
      field: {
        label: 'Name',
        placeholder: 'Optional',
        autoCapitalize: 'words',
      },
      initialText: label ?? '',
      onSubmit: text =>
        renameMember(store, id, memberLabelSchema.validateSync(text || null)),
    });
  }

  if (squad.length === 0) {
    return null;
  }
  return (
    <ListSection title="Members" detail="Tap to name">
      {listMembers(squad).map(({ member, displayName }) => (
        <ListRow
          key={member.id}
          title={displayName}
          subtitle={
            member.label === null ? undefined : MEMBER_TYPE_LABELS[member.type]
          }
          trailing={<Icon name="create-outline" size={20} color="textMuted" />}
          onPress={() => promptForName(member)}
        />
      ))}
    </ListSection>
  );
}
