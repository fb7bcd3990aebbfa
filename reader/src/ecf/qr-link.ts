import {
  getTaxIdType,
  isWellFormedNcf,
  normalizeNcf,
  normalizeTaxId,
  parseDay,
  parseMoney,
} from '@cuadre/core';
import { createExactFinding, type Findings } from '../fields/finding.ts';

export interface QrLink {
  findings: Pick<Findings, 'issuerTaxId' | 'buyerTaxId' | 'ncf' | 'issueDate' | 'total'>;
  isTestDocument: boolean;
}

const DGII_HOSTS = ['ecf.dgii.gov.do', 'fc.dgii.gov.do'];
const TEST_ENVIRONMENT_PATH = /^\/(testecf|certecf)\//;

function parseTaxId(text: string): string | null {
  const taxId = normalizeTaxId(text);
  return getTaxIdType(taxId) && taxId;
}

/** Parses the link in a printed e-CF's QR code. Returns undefined for any other text. */
export function parseQrLink(qrText: string): QrLink | undefined {
  // Issuers vary the case of the path and of the parameter names.
  const link = qrText.trim().toLowerCase();
  if (!URL.canParse(link)) return undefined;
  const { hostname, pathname, searchParams } = new URL(link);
  const getParameter = (name: string): string => searchParams.get(name) ?? '';
  const ncf = normalizeNcf(getParameter('encf'));
  if (!DGII_HOSTS.includes(hostname) || !isWellFormedNcf(ncf)) return undefined;

  return {
    findings: {
      ncf: createExactFinding(ncf),
      issuerTaxId: createExactFinding(parseTaxId(getParameter('rncemisor'))),
      buyerTaxId: createExactFinding(parseTaxId(getParameter('rnccomprador'))),
      issueDate: createExactFinding(parseDay(getParameter('fechaemision'))),
      total: createExactFinding(parseMoney(getParameter('montototal'))),
    },
    isTestDocument: TEST_ENVIRONMENT_PATH.test(pathname),
  };
}
