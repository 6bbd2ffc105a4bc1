import { MAX_MEMBERS_PER_TYPE } from '@/domain/limits';
import type { MemberType, SquadMember } from '@/domain/model';
import { filterMembersByType, findMemberToRemove } from '@/domain/squad';

import type { AppStore } from './appStore';

/** Does nothing when `type` already has MAX_MEMBERS_PER_TYPE members. */
export function addMember(store: AppStore, type: MemberType): Promise<void> {
  return store.runTransaction(async ({ commit }) => {
    const { squad } = store.getState();
    if (filterMembersByType(squad, type).length < MAX_MEMBERS_PER_TYPE) {
      const id = store.services.createId();
      const createdAt = new Date().toISOString();
      await commit({ squad: [...squad, { id, type, label: null, createdAt }] });
    }
  });
}

/**
 * Removes an unnamed member of `type`. When all have names, removes nobody and
 * resolves the member whose removal needs confirmation.
 */
export function removeUnnamedMember(
  store: AppStore,
  type: MemberType,
): Promise<SquadMember | undefined> {
  return store.runTransaction(async ({ commit }) => {
    const { squad } = store.getState();
    const candidate = findMemberToRemove(squad, type);
    if (candidate?.label !== null) {
      return candidate;
    }
    await commit({ squad: squad.filter(member => member !== candidate) });
    return undefined;
  });
}

export function removeMember(store: AppStore, memberId: string): Promise<void> {
  return store.runTransaction(({ commit }) =>
    commit({
      squad: store.getState().squad.filter(member => member.id !== memberId),
    }),
  );
}

export function renameMember(
  store: AppStore,
  memberId: string,
  label: string | null,
): Promise<void> {
  return store.runTransaction(({ commit }) =>
    commit({
      squad: store
        .getState()
        .squad.map(member =>
          member.id === memberId ? { ...member, label } : member,
        ),
    }),
  );
}
