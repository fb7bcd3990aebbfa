import { createLogger } from '@cuadre/backend';
import { startDevServer } from '@cuadre/dev';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createCentralBankSources } from '../../backend/src/integrations/central-bank/rate-sources.ts';
import { importExchangeRates } from '../../backend/src/services/exchange-rates.ts';
import { startMockServer } from '../mocks/mock-server.ts';
import { signIn } from './support/api-client.ts';

const DOLLAR_PATH = '/documents/TASA_DOLAR_REFERENCIA_MC.xlsx';
const OTHER_CURRENCIES_PATH = '/documents/TASAS_CONVERTIBLES_OTRAS_MONEDAS.xlsx';
const DOLLAR_HEADINGS = ['Año', 'Mes', 'Día', 'Compra', 'Venta'];

const files = new Map();
const bank = await startMockServer(({ path }) => ({
  status: files.has(path) ? 200 : 404,
  body: files.get(path),
}));
const getNow = () => new Date('2026-12-31T16:00:00Z');
const server = await startDevServer({
  dependencies: { rateSources: [], getNow, logger: createLogger('silent') },
});
const { client } = await signIn(server);

beforeEach(async () => {
  files.clear();
  await server.context.database.execute('delete from exchange_rates');
});
afterAll(() => Promise.all([server.close(), bank.close()]));

function createWorkbook(sheet, rows) {
  return writeXlsxFile([['Tasas de cambio'], [], ...rows], { sheet }).toBuffer();
}

function importRates(rateSources = createCentralBankSources(`${bank.url}/documents`)) {
  return importExchangeRates({ ...server.context, rateSources });
}

async function importDollarRows(...rows) {
  files.set(DOLLAR_PATH, await createWorkbook('Diaria', [DOLLAR_HEADINGS, ...rows]));
  await importRates();
}

async function getRate(date, base = 'USD') {
  return (await client.get(`/rates?date=${date}&base=${base}`)).body;
}

describe('GET /rates', () => {
  beforeEach(() => importDollarRows([2026, 'Dic', 18, 58.7, 59.1], [2026, 'Dic', 21, 58.9, 59.3]));

  it('returns the selling rate of the day', async () => {
    expect(await getRate('2026-12-18')).toEqual({
      date: '2026-12-18',
      base: 'USD',
      quote: 'DOP',
      rate: '59.10',
      fetchedAt: getNow().toISOString(),
    });
  });

  it("returns Friday's rate, with its date, for a Sunday", async () => {
    expect(await getRate('2026-12-20')).toMatchObject({ date: '2026-12-18', rate: '59.10' });
  });

  it.each([
    ['2026-12-17', 'USD'],
    ['2026-12-21', 'EUR'],
  ])('finds no rate on or before %s for %s', async (date, base) => {
    expect(await getRate(date, base)).toMatchObject({ code: 'not_found' });
  });
});

describe('the Banco Central import', () => {
  it.each([
    ['Ene ', '01'],
    ['Aug', '08'],
    ['Sept', '09'],
  ])('reads the month "%s"', async (monthName, month) => {
    await importDollarRows([2026, monthName, 5, 58, 59]);
    expect((await getRate('2026-12-31')).date).toBe(`2026-${month}-05`);
  });

  it('rounds to four decimals', async () => {
    await importDollarRows([2026, 'Dic', 18, 58, 59.123456]);
    expect((await getRate('2026-12-18')).rate).toBe('59.1235');
  });

  it.each([
    ['a footnote', ['* Cifras preliminares']],
    ['an impossible day', [2026, 'Nov', 31, 58, 60]],
    ['a future day', [2062, 'Dic', 18, 58, 60]],
    ['a zero rate', [2026, 'Dic', 18, 58, 0]],
    ['text in place of a rate', [2026, 'Dic', 18, 58, 'n.d.']],
  ])('skips a row with %s', async (_name, row) => {
    await importDollarRows([2026, 'Oct', 1, 58, 59.1], row);
    expect(await getRate('2099-01-01')).toMatchObject({ date: '2026-10-01', rate: '59.10' });
  });

  it('applies a corrected rate', async () => {
    await importDollarRows([2026, 'Dic', 18, 58, 59.1]);
    await importDollarRows([2026, 'Dic', 18, 58, 59.1], [2026, 'Dic', 18, 58, 59.2]);
    expect((await getRate('2026-12-18')).rate).toBe('59.20');
  });

  it('reads the other currencies by heading, and takes no dollar rate from their workbook', async () => {
    const headings = [
      'Año',
      'Mes',
      'Día',
      '*DOLAR CANADIENSE',
      'DOLAR ESTADOUNIDENSE',
      'EURO',
      'YEN JAPONES',
    ];
    const row = [2026, 'Dic', 18, 42.8, 58.7, 68.45, 0.3812];
    files.set(OTHER_CURRENCIES_PATH, await createWorkbook('Diario', [headings, row]));
    await importRates();
    const rates = await Promise.all(
      ['CAD', 'USD', 'EUR', 'JPY'].map((base) => getRate('2026-12-18', base)),
    );
    expect(rates.map(({ rate }) => rate)).toEqual(['42.80', undefined, '68.45', '0.3812']);
  });

  it.each([
    ['is missing', () => files.clear()],
    ['is an error page', () => files.set(DOLLAR_PATH, Buffer.from('<html>Mantenimiento</html>'))],
    ['has no rates', async () => files.set(DOLLAR_PATH, await createWorkbook('Diaria', []))],
  ])('keeps the stored rates when the workbook %s', async (_name, replaceWorkbook) => {
    await importDollarRows([2026, 'Dic', 18, 58, 59.1]);
    await replaceWorkbook();
    await importRates();
    expect((await getRate('2026-12-18')).rate).toBe('59.10');
  });

  it('runs on one server copy at a time', async () => {
    const secondSource = { name: 'second copy', fetchRates: vi.fn(async () => []) };
    const fetchRates = vi.fn(() => importRates([secondSource]).then(() => []));
    await importRates([{ name: 'first copy', fetchRates }]);
    expect(fetchRates).toHaveBeenCalledOnce();
    expect(secondSource.fetchRates).not.toHaveBeenCalled();
  });
});
