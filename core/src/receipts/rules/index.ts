import type { ReceiptForm } from '../../regime/forms.ts';
import {
  checkAmountPresence,
  checkAmountSize,
  checkItbisForType,
  checkItbisRate,
  checkLateCreditNote,
  checkPaymentSplit,
  checkPrintedTotal,
} from './amounts.ts';
import {
  checkConsumerPurchase,
  checkConsumerSale,
  checkConsumerThreshold,
  checkNoteOnConsumerNote,
} from './consumer.ts';
import { checkCounterpartyTaxId, checkPrintedFiler } from './counterparty.ts';
import { checkInvoiceAge, checkIssueDate, checkPaymentDate, checkPaymentPeriod } from './dates.ts';
import {
  checkDuplicateAcrossForms,
  checkDuplicateDocument,
  checkDuplicateNcf,
} from './duplicates.ts';
import { checkExchangeRate } from './exchange-rate.ts';
import { checkModifiedNcf, checkNcf } from './ncf.ts';
import {
  checkCountry,
  checkDocumentNumber,
  checkPayeeId,
  checkPayeeName,
  checkServiceDetail,
} from './payee.ts';
import type { Rule } from './rule.ts';
import {
  checkIsrWithheldLimit,
  checkIsrWithholdingType,
  checkItbisWithheldLimit,
  checkPartialItbisWithholding,
  checkRequiredItbisWithholding,
} from './withholdings.ts';

const COMMON_RULES = [
  checkNcf,
  checkDuplicateNcf,
  checkPrintedFiler,
  checkIssueDate,
  checkPaymentDate,
  checkPaymentPeriod,
  checkAmountPresence,
  checkAmountSize,
  checkExchangeRate,
  checkIsrWithheldLimit,
];

const DOMESTIC_RULES = [
  checkCounterpartyTaxId,
  ...COMMON_RULES,
  checkModifiedNcf,
  checkDuplicateAcrossForms,
  checkInvoiceAge,
  checkItbisRate,
  checkItbisForType,
  checkLateCreditNote,
  checkPrintedTotal,
  checkItbisWithheldLimit,
];

export const RULES_BY_FORM: Record<ReceiptForm, readonly Rule[]> = {
  606: [
    checkConsumerPurchase,
    ...DOMESTIC_RULES,
    checkNoteOnConsumerNote,
    checkRequiredItbisWithholding,
    checkPartialItbisWithholding,
    checkIsrWithholdingType,
  ],
  607: [checkConsumerSale, ...DOMESTIC_RULES, checkConsumerThreshold, checkPaymentSplit],
  609: [
    checkPayeeName,
    checkPayeeId,
    checkCountry,
    checkServiceDetail,
    checkDocumentNumber,
    checkDuplicateDocument,
    ...COMMON_RULES,
  ],
};
