import type { Item } from '@/domain/model';

/** Part of the stored format. Android cannot read back a value above about 2 MB. */
export const SHARD_COUNT = 32;

export type ItemShards = readonly (readonly Item[])[];

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 1_000_003;

/** Part of the stored format: a different hash needs a migration. */
export function getShardIndex(itemId: string): number {
  let hash = 0;
  for (let index = 0; index < itemId.length; index++) {
    hash = (hash * HASH_MULTIPLIER + itemId.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % SHARD_COUNT;
}

export function splitIntoShards(items: readonly Item[]): ItemShards {
  const shards = Array.from({ length: SHARD_COUNT }, (): Item[] => []);
  for (const item of items) {
    shards[getShardIndex(item.id)]?.push(item);
  }
  return shards;
}

export function joinShards(shards: ItemShards): Item[] {
  // concat copies whole arrays, while flat visits every element.
  return ([] as Item[]).concat(...shards);
}

export function findItemInShards(
  shards: ItemShards,
  itemId: string,
): Item | undefined {
  return shards[getShardIndex(itemId)]?.find(item => item.id === itemId);
}

/** Hashes only the changed ids. An unchanged shard keeps its identity. */
export function updateShards(
  shards: ItemShards,
  savedItems: readonly Item[],
  deletedItemIds: readonly string[],
): ItemShards {
  const savedShards = splitIntoShards(savedItems);
  const changedIds = new Set([
    ...savedItems.map(item => item.id),
    ...deletedItemIds,
  ]);
  const shardIndexesWithDeletion = new Set(deletedItemIds.map(getShardIndex));

  return shards.map((shard, index) => {
    const savedShard = savedShards[index] ?? [];
    if (savedShard.length === 0 && !shardIndexesWithDeletion.has(index)) {
      return shard;
    }
    return shard.filter(item => !changedIds.has(item.id)).concat(savedShard);
  });
}
