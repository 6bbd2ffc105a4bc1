import { number, object, string } from 'yup';

import { createRecordValidator } from './recordValidator';

it('lists a violation for each invalid field', () => {
  const validateRecord = createRecordValidator(
    object({ name: string().required(), count: number(), unit: string() }),
  );

  const violations = validateRecord({ name: '', count: '5', unit: 'kg' });

  expect(violations.map(({ params }) => params?.label)).toEqual([
    'name',
    'count',
  ]);
});

it('validates a repeated value once', () => {
  const isValid = jest.fn(() => true);
  const validateRecord = createRecordValidator(
    object({ unit: string().test(isValid) }),
  );

  ['kg', 'L', 'kg'].forEach(unit => validateRecord({ unit }));

  expect(isValid).toHaveBeenCalledTimes(2);
});
