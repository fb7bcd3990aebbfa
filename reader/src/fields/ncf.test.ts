import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseText } from '../../../test/fixtures/page-text.ts';

describe('NCF', () => {
  it.each([
    ['NCF: B0100007315', 'B0100007315'],
    ['e-NCF E310000207315', 'E310000207315'],
    ['NCF:00000000B0100007315', 'B0100007315'],
    ['NCF:B010000731000000000', 'B0100007310'],
    ['NCF: B01-00007315', 'B0100007315'],
    ['NCF: B01000      07315', 'B0100007315'],
    ['NCF: B01 - 00007315', 'B0100007315'],
    ['NCF: BO1OOOO7315', 'B0100007315'],
    ['NCF: 80100007315', 'B0100007315'],
    ['NCF: 0100007315', 'B0100007315'],
    ['NGF:F310000207315', 'E310000207315'],
    ['NCFB010000731531/12/2027', 'B0100007315'],
    ['NCF:B0100007315VENCE', 'B0100007315'],
    ['NCF:B0100007315CLIENTE', 'B0100007315'],
    ['NCF B0100007315 15/12/2026', 'B0100007315'],
    ['Comprobante\nB1500000027', 'B1500000027'],
    ['B0200007315', 'B0200007315'],
  ])('trusts %j', (text, value) => {
    expect(parseText(text).fields.ncf).toMatchObject({ value, needsReview: false });
  });

  it.each([
    ['an uncertain digit', 'NCF: B01000073{1}5'],
    ['a lost zero', 'NCF: B010007315'],
    ['an extra zero', 'NCF: B01000007315'],
    ['a slashed zero read as 8', 'NCF: B01{8}0007315'],
    ['a misread type', 'NCF: B8100007315'],
    ['a colon for a digit', 'NCF: B01000073:5'],
    ['a letter that resembles several digits', 'NCF: B010000731S'],
    ['padding of the wrong length', 'NCF: B01000073150000000'],
    ['the title of another type', 'FACTURA DE CONSUMO\nNCF: B0100007315'],
    ['an unlabeled second NCF', 'NCF: B0100007315\n\nB0100009999'],
    ['a second NCF', 'NCF: B0100007315\nNCF: B0100009999'],
  ])('flags an NCF with %s', (_, text) => {
    expect(parseText(text).fields.ncf).toMatchObject({ value: 'B0100007315', needsReview: true });
  });

  it('flags a confident 6 among the leading zeros', () => {
    expect(parseText('NCF: B0160007315').fields.ncf.needsReview).toBe(true);
  });

  it.each(['Codigo B004417', 'NCF: B9900007315', '7460100007315', 'Tel. 809-555-0142'])(
    'finds none in %j',
    (text) => {
      expect(parseText(text).fields.ncf).toBeUndefined();
    },
  );

  it.each([
    'NOTA DE CREDITO\nNCF: B0400000012\nNCF afectado: B0100007315',
    'NCF modificado: B0100007315\nNCF: B0400000012',
    'NOTA DE CREDITO\nB0100007315\nB0400000012',
  ])('tells a note from the invoice that it modifies in %j', (text) => {
    expect(parseText(text).values).toMatchObject({
      ncf: 'B0400000012',
      modifiedNcf: 'B0100007315',
    });
  });

  it('reads any NCF whatever its padding', () => {
    const ncfs = fc.stringMatching(/^(B(01|02|14|15)\d{8}|E(31|32|44)\d{10})$/);
    fc.assert(
      fc.property(
        ncfs,
        fc.constantFrom('padStart', 'padEnd'),
        fc.constantFrom(0, 19),
        (ncf, pad, length) => {
          expect(parseText(`NCF: ${ncf[pad](length, '0')}`).values.ncf).toBe(ncf);
        },
      ),
    );
  });
});
