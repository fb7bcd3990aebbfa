import { startDevServer } from '@cuadre/dev';
import { afterAll, expect, it } from 'vitest';
import { createApiClient } from './support/api-client.ts';

const server = await startDevServer({
  operator: { name: 'Cifras & <Cuentas> SRL', email: 'ayuda@cuadre.test' },
});
const client = createApiClient(server.url);
afterAll(() => server.close());

it.each([
  ['/privacidad', 'Política de privacidad'],
  ['/terminos', 'Términos de uso'],
  ['/eliminar-cuenta', 'Eliminar tu cuenta'],
  ['/privacidad?language=en', 'Privacy policy'],
  ['/terminos?language=en', 'Terms of use'],
  ['/eliminar-cuenta?language=en', 'Delete your account'],
  ['/terminos?language=fr', 'Términos de uso'],
])('serves %s without a session', async (path, title) => {
  const { body } = await client.get(path);
  expect(body).toContain(`<h1>${title}</h1>`);
  expect(body).toContain('mailto:ayuda@cuadre.test');
  expect(body).not.toContain('undefined');
});

it("escapes the operator's name", async () => {
  expect((await client.get('/terminos')).body).toContain('Cifras &amp; &lt;Cuentas&gt; SRL');
});

it.each([
  ['es', /de 30 a 60 días/],
  ['en', /for 30 to 60 days/],
])(
  "states in %s how long a deleted receipt's file stays on the device",
  async (language, expected) => {
    expect((await client.get(`/privacidad?language=${language}`)).body).toMatch(expected);
  },
);
