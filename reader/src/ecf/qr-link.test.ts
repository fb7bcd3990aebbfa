import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getValues } from '../../../test/fixtures/page-text.ts';
import { parseQrLink } from './qr-link.ts';

const QUERY =
  'RncEmisor=130999015&RncComprador=130999996&ENCF=E310000000417&FechaEmision=15-12-2026&MontoTotal=1180.00&CodigoSeguridad=a+B/c1';
const LINK = `https://ecf.dgii.gov.do/ecf/ConsultaTimbre?${QUERY}`;
const VALUES = {
  issuerTaxId: '130999015',
  buyerTaxId: '130999996',
  ncf: 'E310000000417',
  issueDate: '2026-12-15',
  total: '1180.00',
};

describe('parseQrLink', () => {
  it.each([
    ['as DGII specifies it', LINK],
    ['in lower case', LINK.toLowerCase()],
    ['with surrounding white space', ` ${LINK}\r\n`],
    ['with a thousands separator', LINK.replace('1180.00', '1,180.00')],
    ['with one decimal', LINK.replace('1180.00', '1180.0')],
  ])('reads a link %s', (_, link) => {
    expect(getValues(parseQrLink(link).findings)).toEqual(VALUES);
  });

  it('reads the short link of a consumer invoice', () => {
    const link =
      'https://fc.dgii.gov.do/eCF/ConsultaTimbreFC?RncEmisor=130999015&ENCF=E320000000417&MontoTotal=590.00';
    expect(getValues(parseQrLink(link).findings)).toEqual({
      issuerTaxId: '130999015',
      ncf: 'E320000000417',
      total: '590.00',
    });
  });

  it('leaves out a malformed value', () => {
    expect(parseQrLink(LINK.replace('15-12', '31-02')).findings.issueDate).toBeUndefined();
  });

  it.each([
    ['ecf', false],
    ['TesteCF', true],
    ['certecf', true],
  ])('knows whether /%s/ is a test environment', (environment, expected) => {
    expect(parseQrLink(LINK.replace('/ecf/', `/${environment}/`)).isTestDocument).toBe(expected);
  });

  it.each([
    `https://ecf.dgii.gov.do.example.com/?${QUERY}`,
    'https://ecf.dgii.gov.do/',
    'PEDIDO-4417',
  ])('ignores %s', (text) => {
    expect(parseQrLink(text)).toBeUndefined();
  });

  it('ignores any other text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.webUrl()), (text) => parseQrLink(text) === undefined),
    );
  });
});
