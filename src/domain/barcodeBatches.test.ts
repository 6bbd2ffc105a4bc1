import { createItem } from '../../test/factories';
import { findBatchToUse, sortBatches } from './barcodeBatches';

const TODAY = '2027-03-10';

const expired = createItem({ id: 'expired', expiryDate: '2027-03-09' });
const usedUp = createItem({
  id: 'usedUp',
  expiryDate: '2027-03-11',
  quantity: 0,
});
const early = createItem({ id: 'early', expiryDate: '2027-04-01' });
const late = createItem({ id: 'late', expiryDate: '2028-01-01' });
const undated = createItem({ id: 'undated', expiryDate: null });

describe('findBatchToUse', () => {
  it('returns the batch that expires first', () => {
    expect(findBatchToUse([undated, late, early], TODAY)?.id).toBe('early');
  });

  it('skips an expired batch', () => {
    expect(findBatchToUse([expired, late], TODAY)?.id).toBe('late');
  });

  it('skips a used-up batch', () => {
    expect(findBatchToUse([usedUp, undated], TODAY)?.id).toBe('undated');
  });

  it('uses a batch on its expiry date', () => {
    expect(findBatchToUse([late, early], '2027-04-01')?.id).toBe('early');
  });

  it('returns null when no batch is usable', () => {
    expect(findBatchToUse([expired, usedUp], TODAY)).toBeNull();
  });
});

describe('sortBatches', () => {
  it('lists usable batches by expiry date, then the others', () => {
    const batches = sortBatches([usedUp, undated, expired, late, early], TODAY);

    expect(batches.map(batch => batch.id)).toEqual([
      'early',
      'late',
      'undated',
      'expired',
      'usedUp',
    ]);
  });
});
