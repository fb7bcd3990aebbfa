import { expect, test } from 'vitest';
import { createDocumentOpener } from '../documents/index.ts';
import { warmUpReader } from './warm-up.ts';

test('reads a whole electronic invoice', async () => {
  const { fields } = await warmUpReader(await createDocumentOpener());
  expect(fields).toMatchObject({
    ncf: { value: 'E320000000001' },
    issueDate: { value: '2026-01-15' },
    total: { value: '118.00' },
  });
});
