import { expect, it } from 'vitest';
import { foldToFileText } from './text.ts';

it.each([
  ['Peña | Muñoz\nS.A.', 'Pena Munoz S.A.'],
  ['Østergård Træ A/S', 'Ostergard Trae A/S'],
  ['Weißdorn Straße GmbH', 'Weissdorn Strasse GmbH'],
  ['Łąka Sp. z o.o.', 'Laka Sp. z o.o.'],
  ['Işık Yazılım', 'Isik Yazilim'],
  ['O’Dwyer–Byrne', "O'Dwyer-Byrne"],
])('folds %j to %j', (text, expected) => {
  expect(foldToFileText(text)).toBe(expected);
});
