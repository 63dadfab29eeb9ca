import { Refusal } from '@/lib/domain/records/refusal';
import { noteError, recentErrors } from '@/lib/tracker/errorLog';

test('the log keeps the latest faults, once each, with no amounts, quoted text or refusals', async () => {
  for (let count = 0; count < 40; count++) noteError(`Step ${count}`, new Error('failed'));
  noteError('Saving', new Refusal('The entry of 12.50 would lose its cents'));
  for (const amount of [5000, 7000])
    noteError('Saving', new SyntaxError(`Can't use ${amount} near "rent, "cash""`));

  const errors = await recentErrors();
  expect(errors).toHaveLength(30);
  expect(errors.slice(0, 2)).toMatchObject([
    { activity: 'Saving', message: "SyntaxError: Can't use # near …" },
    { activity: 'Step 39' },
  ]);
});
