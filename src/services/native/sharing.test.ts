import { Share } from 'react-native';

import { createNativeSharing } from './sharing';

afterEach(() => {
  jest.restoreAllMocks();
});

describe('createNativeSharing', () => {
  it('passes the text as message, the field that Android and iOS both share', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });

    await createNativeSharing().shareText('Shopping list');

    expect(share).toHaveBeenCalledWith({ message: 'Shopping list' });
  });

  it('resolves when the iOS share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await expect(
      createNativeSharing().shareText('Shopping list'),
    ).resolves.toBeUndefined();
  });

  it('rejects when the Android chooser cannot open', async () => {
    jest
      .spyOn(Share, 'share')
      .mockRejectedValue(new Error('Failed to open share dialog'));

    await expect(
      createNativeSharing().shareText('Shopping list'),
    ).rejects.toThrow('Failed to open share dialog');
  });
});
