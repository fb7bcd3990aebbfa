import { expect, test } from 'vitest';
import { i18n } from './index.ts';

test('writes a count with the Dominican thousands separator', () => {
  expect(i18n.t('import.confirm', { count: 10_000 })).toBe('Importar 10,000 filas');
});
