import axios from 'axios';
import type { RateSource } from '../rate-source.ts';
import { DOLLAR_WORKBOOK, OTHER_CURRENCIES_WORKBOOK, parseRateWorkbook } from './parse-workbook.ts';

const DOWNLOAD_TIMEOUT_MS = 20_000;
const MAX_WORKBOOK_BYTES = 20 * 1024 * 1024;

/** `directoryUrl` is the address of the directory that holds the Banco Central's workbooks. */
export function createCentralBankSources(directoryUrl: string): RateSource[] {
  return [DOLLAR_WORKBOOK, OTHER_CURRENCIES_WORKBOOK].map((layout) => ({
    name: layout.fileName,
    async fetchRates(today) {
      const response = await axios.get<Buffer>(layout.fileName, {
        baseURL: directoryUrl,
        responseType: 'arraybuffer',
        maxContentLength: MAX_WORKBOOK_BYTES,
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
      const rates = await parseRateWorkbook(response.data, layout);
      return rates.filter(({ date }) => date <= today);
    },
  }));
}
