import { applyMapping } from './answers';

it('drops the date order when the expiry date moves to another column', () => {
  const answers = applyMapping(
    { dateOrder: 'dayFirst' },
    ['expiryDate', null],
    [null, 'expiryDate'],
  );

  expect(answers.dateOrder).toBeUndefined();
});

it('drops the decimal separator when a number column is added', () => {
  const answers = applyMapping(
    { decimalSeparator: ',' },
    ['quantity', null],
    ['quantity', 'kcalPerUnit'],
  );

  expect(answers.decimalSeparator).toBeUndefined();
});

it('keeps the answers when an unrelated column changes', () => {
  const answers = { dateOrder: 'dayFirst', decimalSeparator: ',' } as const;

  expect(
    applyMapping(answers, ['expiryDate', null], ['expiryDate', 'notes']),
  ).toEqual({ ...answers, mapping: ['expiryDate', 'notes'] });
});
