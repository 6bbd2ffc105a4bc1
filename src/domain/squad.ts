import { MEMBER_TYPE_LABELS } from './labels';
import { MEMBER_TYPES, type MemberType, type SquadMember } from './model';

export function filterMembersByType(
  members: readonly SquadMember[],
  type: MemberType,
): SquadMember[] {
  return members.filter(member => member.type === type);
}

/** Returns the newest unnamed member of `type`, or the newest named one when all have names. */
export function findMemberToRemove(
  members: readonly SquadMember[],
  type: MemberType,
): SquadMember | undefined {
  const newestFirst = filterMembersByType(members, type).reverse();
  return newestFirst.find(member => member.label === null) ?? newestFirst[0];
}

export interface ListedMember {
  member: SquadMember;
  /** The member's label, or the type and its ordinal: `Child 2`. */
  displayName: string;
}

/** Orders `members` by type, then by insertion. */
export function listMembers(members: readonly SquadMember[]): ListedMember[] {
  return MEMBER_TYPES.flatMap(type =>
    filterMembersByType(members, type).map((member, index) => ({
      member,
      displayName: member.label ?? `${MEMBER_TYPE_LABELS[type]} ${index + 1}`,
    })),
  );
}
