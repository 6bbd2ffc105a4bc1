import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export function createNativeSharing(): Sharing {
  return {
    async shareText(text: string): Promise<void> {
      await Share.share({ message: text });
    },
  };
}
