import type { Business, ExpenseType, PlanId } from '@cuadre/core';

// Every name and number in this file is invented.

export type SampleBusiness = Pick<Business, 'name' | 'taxId' | 'sells' | 'isClient'> & {
  /** Whether this month has a receipt with a malformed NCF, which blocks its 606. */
  hasError?: boolean;
};

export interface TestLogin {
  email: string;
  plan: PlanId;
  description: string;
  monthCount: number;
  businesses: SampleBusiness[];
}

export const TEST_LOGINS: TestLogin[] = [
  {
    email: 'colmado@cuadre.test',
    plan: 'pro',
    description: 'a business owner',
    monthCount: 6,
    // The invoices in dev/samples are billed to this business.
    businesses: [
      { name: 'Colmado Los Almendros SRL', taxId: '130999996', sells: 'both', isClient: false },
    ],
  },
  {
    email: 'contable@cuadre.test',
    plan: 'accountant',
    description: 'an accountant with clients',
    monthCount: 4,
    businesses: [
      {
        name: 'Contables Cifra Serena SRL',
        taxId: '130999503',
        sells: 'services',
        isClient: false,
      },
      { name: 'Panadería Espiga Tardía SRL', taxId: '130999511', sells: 'goods', isClient: true },
      {
        name: 'Taller Tuerca Mansa SRL',
        taxId: '130999521',
        sells: 'both',
        isClient: true,
        hasError: true,
      },
      { name: 'Salón Rizo de Ámbar EIRL', taxId: '130999538', sells: 'services', isClient: true },
      { name: 'Muebles Caoba Quieta SRL', taxId: '130999546', sells: 'goods', isClient: true },
    ],
  },
];

export interface Supplier {
  name: string;
  taxId: string;
  ncfType: string;
  expenseType: ExpenseType;
  isService: boolean;
  usualPesos: number;
}

export const SUPPLIERS: Supplier[] = [
  {
    name: 'Almacenes Yagua Alta SRL',
    taxId: '130999602',
    ncfType: 'E31',
    expenseType: '09',
    isService: false,
    usualPesos: 48_000,
  },
  {
    name: 'Ferretería El Yunque Azul SRL',
    taxId: '130999015',
    ncfType: 'B01',
    expenseType: '02',
    isService: false,
    usualPesos: 6_500,
  },
  {
    name: 'Enlaces Faro Norte SAS',
    taxId: '130999041',
    ncfType: 'E31',
    expenseType: '02',
    isService: true,
    usualPesos: 3_200,
  },
  {
    name: 'Inmuebles Patio Hondo SRL',
    taxId: '130999619',
    ncfType: 'B01',
    expenseType: '03',
    isService: true,
    usualPesos: 22_000,
  },
  {
    name: 'Papelería Tinta Clara SRL',
    taxId: '130999023',
    ncfType: 'E31',
    expenseType: '02',
    isService: false,
    usualPesos: 1_800,
  },
  {
    name: 'Restaurante Brisa Lenta SRL',
    taxId: '130999031',
    ncfType: 'B02',
    expenseType: '05',
    isService: true,
    usualPesos: 2_400,
  },
];

export const CUSTOMERS = [
  { name: 'Hotel Cayo Dormido SRL', taxId: '130999708', usualPesos: 52_000 },
  { name: 'Colegio Flamboyán Nuevo SRL', taxId: '130999716', usualPesos: 31_000 },
  { name: 'Constructora Viga Clara SRL', taxId: '130999724', usualPesos: 18_500 },
];
