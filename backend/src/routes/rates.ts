import { exchangeRateSchema, rateQuerySchema } from '@cuadre/core';
import { getExchangeRate } from '../services/exchange-rates.ts';
import type { RoutePlugin } from './route-plugin.ts';

export const registerRateRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rates',
    {
      schema: {
        summary: "Get the Banco Central's rate of a day, or the latest earlier one",
        querystring: rateQuerySchema,
        response: { 200: exchangeRateSchema },
      },
    },
    ({ query }) => getExchangeRate(context, query.base, query.date),
  );
};
