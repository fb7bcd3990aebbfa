import { addDays, formatDay } from '@cuadre/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseText } from '../../../test/fixtures/page-text.ts';

const value = '2026-09-07';

describe('issue date', () => {
  it.each([
    'Fecha: 07/09/2026',
    'Fecha: 7-9-26',
    'Fecha: 07.09.2026',
    'Fecha: 2026-09-07',
    'Fecha: 2026-09-07T10:58:00',
    'Fecha: 07-Sep-2026',
    'Fecha: 07-8ep-2026',
    'Fecha: 07SEP26',
    'Fecha: SEP 07, 26',
    'Fecha: sept. 7, 2026',
    'Fecha: lunes, 7 de septiembre del 2026',
    'Fecha:7deseptiembrede2026',
    "Fecha: 7Sep'26",
    'Fecha: 2026-Sep-07',
    'Fecha: 7 de septiembre de 2,026',
    'Res. Los Pinos Fecha: 07/09/2026',
    'FEGHA:O7/O9/2026',
    '07/09/202610:58',
    '07/09/2610:58:02',
  ])('trusts %j', (text) => {
    expect(parseText(text).fields.issueDate).toMatchObject({ value, needsReview: false });
  });

  it.each([
    'Válido hasta: 31/12/2027\nFecha: 07/09/2026',
    '31/12/2027\n07/09/2026',
    'Res. DGII 14-2019 del 03/04/2019\n07/09/2026 10:58',
    'Vence: 07/10/2026 Fecha: 07/09/2026',
    'Vencimiento     Fecha\n07/10/2026      07/09/2026',
    'Fecha de firma: 08/09/2026 09:00\nFecha de emisión: 07/09/2026',
    'Periodo: 01/08/2026 al 31/08/2026\nFecha factura: 07/09/2026',
    'Servicio 01/08/2026 al 31/08/2026\n07/09/2026',
    'Fecha pedido    Fecha factura    Fecha entrega\n02.09.2026      07.09.2026       09.09.2026',
    'RECIBIDO\nFecha: 11/09/2026\nFecha: 07/09/2026',
    'VALIDA PARA CREDITO FISCAL\n07/09/2026 10:58',
    'DIA   MES   AÑO\n07    09    2026',
    'Fecha: 07/09/2026\nFecha         Valor\n01/09/2026    900.00\n01/09/2026    450.00',
    'Santo Domingo, 7 de septiembre de 2026',
    'Contrato 2026-00412 de fecha 01/09/2026\nFecha: 07/09/2026',
    'Entrada: 06/09/2026 22:05\nSalida: 07/09/2026 02:31',
    'Fecha:\nVence:    07/09/2026\n          07/10/2026',
  ])('picks it out of %j', (text) => {
    expect(parseText(text).values.issueDate).toBe(value);
  });

  it.each([
    ['an uncertain digit', 'Fecha: 0{7}/09/2026'],
    ['slashed zeros read as 8', 'Fecha: 87/89/2826'],
    ['a lost slash', 'Fecha: 7/92026'],
    ['a slash read as 1', 'Fecha: 07/0912026'],
    ['the month first, as in another date', 'Fecha: 09/07/2026\nVence: 10/22/2026'],
    ['a lost slash before a short year', 'Fecha: 0709/26'],
    ['a copy that differs by a similar digit', 'Fecha: 07/09/2026\nFirma: 07/09/2025'],
    ['a copy with the month first', 'Fecha de emisión: 07/09/2026\n09/07/26'],
    ['only a delivery date', 'Fecha de entrega: 07/09/2026'],
    ['only a signature date', 'Fecha de firma: 07/09/2026'],
  ])('flags a date with %s', (_, text) => {
    expect(parseText(text).fields.issueDate).toMatchObject({ value, needsReview: true });
  });

  it.each(['Fecha: 1ro de agosto de 2026', 'Fecha: 1 de ag0st0 de 2026', 'Fecha: a90. 1 2026'])(
    'reads %j',
    (text) => {
      expect(parseText(text).values.issueDate).toBe('2026-08-01');
    },
  );

  it('takes the earlier of two year ends', () => {
    expect(parseText('31/12/2027\n31/12/2026').values.issueDate).toBe('2026-12-31');
  });

  it("tells a credit note's date from its invoice's", () => {
    const text = 'NCF B0400000231\nFecha factura: 02/09/2026\nFecha: 07/09/2026';
    expect(parseText(text).values).toMatchObject({
      issueDate: value,
      modifiedIssueDate: '2026-09-02',
    });
  });

  it('flags a date before series B existed', () => {
    expect(parseText('NCF B0100007315\nFecha: 26/09/2007').fields.issueDate.needsReview).toBe(true);
  });

  it.each([
    ['years old', 'Fecha: 26/09/20', '2026-09-20'],
    ['in the future', '26/09/29 10:58', '2026-09-29'],
    ['older than its NCF', 'NCF B0100007315\nFecha: 26/09/07', '2026-09-07'],
    ['in another order than the expiry', 'Fecha: 26/09/25\nVence: 27/12/31', '2026-09-25'],
    ['unlike its copy with a full year', 'Fecha: 26/09/25\nFirma: 25/09/2026', '2026-09-25'],
  ])('reads the year first, and flags it, if the date would be %s', (_, text, expected) => {
    const { issueDate } = parseText(text, { today: '2026-10-02' }).fields;
    expect(issueDate).toMatchObject({ value: expected, needsReview: true });
  });

  it("flags last year's date if it is a recent one with the year first", () => {
    const { issueDate } = parseText('Fecha: 26/09/25', { today: '2026-09-25' }).fields;
    expect(issueDate).toMatchObject({ value: '2025-09-26', needsReview: true });
  });

  it.each([
    ['Fecha: 25/09/26', '2026-09-25'],
    ['Fecha: 27/09/26', '2026-09-27'],
    ['Fecha: 26/09/25\nVence: 31/12/26', '2025-09-26'],
  ])('trusts the day first in %j', (text, expected) => {
    const { issueDate } = parseText(text, { today: '2026-10-02' }).fields;
    expect(issueDate).toMatchObject({ value: expected, needsReview: false });
  });

  it('swaps the day and the month of a date that would be in the future', () => {
    const { issueDate } = parseText('Fecha: 03/11/2026', { today: '2026-04-01' }).fields;
    expect(issueDate).toMatchObject({ value: '2026-03-11', needsReview: true });
  });

  it.each(['Válido hasta: 31/12/2027', 'Fecha: 30/02/2026 18:24', 'RNC 1-01-20255-3'])(
    'finds none in %j',
    (text) => {
      expect(parseText(text).values.issueDate).toBeUndefined();
    },
  );

  it('reads any day beside its due date', () => {
    fc.assert(
      fc.property(fc.nat(4000), fc.nat(90), (dayOffset, termDays) => {
        const day = addDays('2018-05-01', dayOffset);
        const text = `Vence: ${formatDay(addDays(day, termDays))}\nFecha: ${formatDay(day)}`;
        expect(parseText(text).values.issueDate).toBe(day);
      }),
    );
  });
});
