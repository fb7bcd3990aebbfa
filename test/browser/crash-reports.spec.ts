import { getTextbox, openHome } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ entry: 'dev' });

test('a crash report made while an invoice is open holds none of it', async ({
  page,
  server,
  consoleProblems,
}) => {
  const reportUrl = `${server.url}/crash-reports`;
  await page.route(reportUrl, (route) => route.fulfill({ status: 202 }));
  await page.addInitScript((url) => (globalThis.crashReportUrl = url), reportUrl);
  const { email, token, receiptIds } = await openHome(page, server, {
    receipts: [{ ncf: 'B0100004271' }],
  });
  await page.goto(`${server.url}/facturas/${receiptIds[0]}`);
  await getTextbox(page, /^NCF$/).click();
  await page.waitForFunction(() => window.onerror !== null);

  const reportRequest = page.waitForRequest(reportUrl);
  await page.evaluate(
    (secrets) => {
      const fieldValues = [...document.querySelectorAll('input')].map(({ value }) => value);
      const message = [...fieldValues, ...secrets, document.body.innerText].join('\n');
      console.log(message);
      void Promise.reject(new RangeError(message));
    },
    [email, token],
  );
  const report = (await reportRequest).postData();

  await expect.poll(() => consoleProblems.pop()).toContain('B0100004271');
  expect(report).toContain('RangeError');
  for (const value of [
    'B0100004271',
    '130999015',
    'Martillo',
    '1,000.00',
    email,
    token,
    ...receiptIds,
  ]) {
    expect(report).not.toContain(value);
  }
});
