import { BROWSER_REDIRECT_PATH, filingFormSchema, receiptFormSchema } from '@cuadre/core';
import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { receiptFilterSchema, type RouteParams } from './routes.ts';

// An address can be typed, so an unknown value falls back to the default.
const parse = {
  form: (text: string) => receiptFormSchema.catch('606').parse(text),
  filter: (text: string) => receiptFilterSchema.catch('all').parse(text),
};

/** The browser's addresses. They are in Spanish, so none collides with a path of the API. */
export const linking: LinkingOptions<RouteParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      SignIn: BROWSER_REDIRECT_PATH,
      BusinessSetup: 'bienvenida',
      Home: '',
      Capture: { path: 'capturar', parse },
      Camera: { path: 'camara/:form', parse },
      Review: 'facturas/:receiptId',
      ReviewQueue: 'revision',
      FormList: { path: 'formularios/:form', parse },
      Export: {
        path: 'formularios/:form/exportar',
        parse: { form: (text: string) => filingFormSchema.catch('606').parse(text) },
      },
      VoidedNcfs: 'anulados',
      VoidedNcf: 'anulado/:voidedNcfId?',
      ConsumerTotal: 'consumo',
      AnnexA: 'anexo-a',
      Import: { path: 'importar', parse },
      MonthPackage: 'paquete',
      Board: 'tablero',
      Clients: 'clientes',
      BusinessDetails: 'negocio/:businessId?',
      Paywall: 'planes',
      Settings: 'ajustes',
      SyncStatus: 'sincronizacion',
    },
  },
};
