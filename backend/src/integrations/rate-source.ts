import type { Day, ExchangeRate } from '@cuadre/core';

export type PublishedRate = Pick<ExchangeRate, 'base' | 'date' | 'rate'>;

export interface RateSource {
  name: string;
  /** Returns the rates published up to `today`, at most one for each currency and day. */
  fetchRates(today: Day): Promise<PublishedRate[]>;
}
