import { adjustQuantity } from './item';

describe('adjustQuantity', () => {
  it('reaches exactly 0 from 0.3 in three steps of 0.1', () => {
    expect([-0.1, -0.1, -0.1].reduce(adjustQuantity, 0.3)).toBe(0);
  });

  it('leaves no float error', () => {
    expect(adjustQuantity(10.1, -1)).toBe(9.1);
  });

  it('stops at 0', () => {
    expect(adjustQuantity(0.4, -1)).toBe(0);
  });
});
