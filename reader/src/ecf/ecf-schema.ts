import { roundMoney, ZERO } from '@cuadre/core';
import * as z from 'zod';

// The elements that Cuadre uses from DGII's Formato e-CF 1.0. An empty element counts as absent.

const text = z.string().default('');

const requiredAmount = z
  .string()
  .regex(/^\d{1,11}(\.\d{0,10})?$/)
  .transform((value) => roundMoney(value));
const amount = requiredAmount.default(ZERO);

/** The elements that may repeat. The XML parser makes each an array. */
export const REPEATED_ELEMENTS = ['Item', 'FormaDePago', 'ImpuestoAdicional'];

const paymentSchema = z.object({ FormaPago: text, MontoPago: amount });

const additionalTaxSchema = z.object({
  TipoImpuesto: text,
  MontoImpuestoSelectivoConsumoEspecifico: amount,
  MontoImpuestoSelectivoConsumoAdvalorem: amount,
  OtrosImpuestosAdicionales: amount,
});

const itemSchema = z.object({
  IndicadorFacturacion: text,
  IndicadorBienoServicio: text,
  MontoItem: amount,
});

const headerSchema = z.object({
  IdDoc: z.object({
    eNCF: z.string(),
    TipoIngresos: text,
    TipoPago: text,
    TablaFormasPago: z.object({ FormaDePago: z.array(paymentSchema).max(7) }).optional(),
  }),
  Emisor: z.object({ RNCEmisor: text, RazonSocialEmisor: text, FechaEmision: text }),
  Comprador: z
    .object({
      RNCComprador: text,
      IdentificadorExtranjero: text,
      RazonSocialComprador: text,
      PaisComprador: text,
    })
    .prefault({}),
  Transporte: z.object({ PaisDestino: text }).prefault({}),
  Totales: z.object({
    MontoGravadoTotal: amount,
    MontoGravadoI1: amount,
    MontoGravadoI2: amount,
    MontoGravadoI3: amount,
    MontoExento: amount,
    TotalITBIS: amount,
    ImpuestosAdicionales: z
      .object({ ImpuestoAdicional: z.array(additionalTaxSchema).max(20) })
      .optional(),
    MontoTotal: requiredAmount,
    TotalITBISRetenido: amount,
    TotalISRRetencion: amount,
  }),
});

export const ecfSchema = z.object({
  Encabezado: headerSchema,
  DetallesItems: z.object({ Item: z.array(itemSchema) }).optional(),
  InformacionReferencia: z
    .object({ NCFModificado: text, FechaNCFModificado: text, CodigoModificacion: text })
    .prefault({}),
});
export type Ecf = z.infer<typeof ecfSchema>;
