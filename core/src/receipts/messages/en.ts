import type { IssueCode } from './es.ts';

export const ENGLISH_MESSAGES: Record<IssueCode, string> = {
  taxIdMissing: 'The RNC or cédula is missing. Type it as the invoice shows it.',
  taxIdMalformed: 'An RNC has 9 digits and a cédula has 11. Check the number.',
  taxIdCheckDigit:
    'This number fails its check and almost certainly has a wrong digit. Compare it with the invoice.',
  taxIdIsFiler: "This is your own business's RNC. Enter the other party's.",
  cedulaRequired: "A purchase receipt needs the seller's cédula, which has 11 digits.",
  buyerRequired:
    "From RD$ 250,000, a consumer invoice needs the customer's RNC, cédula or passport.",
  passportMalformed: 'Type the passport with up to {maxLength} letters and digits.',
  otherBuyer:
    'The invoice names another RNC ({taxId}). It gives tax credit only if it names your business.',
  otherIssuer:
    'Another RNC ({taxId}) issued this invoice. Confirm that it belongs to this business.',

  ncfMissing: 'The NCF is missing. Type it as the invoice shows it.',
  ncfMalformed:
    'The NCF is not valid. It has a B and 10 digits (B0100000001) or an E and 12 (E310000000001).',
  ncfTypeUnknown: 'Type {type} does not exist. Check the two digits after the letter.',
  ncfTypeWrongForm:
    'A {type} does not go on the {form}. Correct the NCF or move it to the {expectedForm}.',
  ncfNotForPaymentAbroad:
    'A payment abroad takes only a B17 or an E47. If you issued none, leave the NCF empty.',
  modifiedNcfMissing: 'Type the NCF of the invoice that this note modifies.',
  modifiedNcfIsOwn: "Enter the original invoice's NCF, not the note's.",
  modifiedNcfIsConsumerNote:
    "That NCF is another note's, which modifies a consumer invoice. Enter the invoice's ({ncf}).",
  consumerPurchase:
    'Consumer invoice: no tax credit. It is left out of the 606; ask for a tax credit invoice with your RNC.',
  consumerPurchaseNote: 'This note modifies a consumer invoice, so it is left out of the 606.',
  consumerSale:
    'Consumer invoice under RD$ 250,000: it gets no 607 row. It goes in the consumer summary.',
  consumerSaleNearThreshold:
    'It reaches RD$ 250,000 only with taxes. We measure the limit without them; ask DGII whether it needs a row.',
  textCorrection:
    'This note has no amount, so it is left out of the file. If it changes an amount, type it.',

  duplicate:
    'Duplicate receipt: this NCF is already on the {form} for {period}. Correct the NCF or delete one of the two.',
  duplicateDocument:
    'Duplicate payment: this document is already on the 609 for {period}. Correct the number or delete one of the two.',
  duplicateAcrossForms:
    'This NCF and RNC are also on the {form} for {period}. Confirm that they are a separate purchase and sale.',

  issueDateMissing: 'The invoice date is missing.',
  dateInFuture: 'This date is in the future. Check the day, month and year.',
  issueDateAfterPeriod:
    'The date is after the period {period}. Correct it or move the receipt to {datePeriod}.',
  issueDateLongAgo:
    'The invoice is from {datePeriod}, {monthCount} months before the period. Check the date, and that you have not reported it already.',
  paymentBeforeIssue:
    'The payment cannot precede the invoice ({issueDate}). Correct one of the two dates.',
  paymentDateMissing:
    'A withholding needs the payment date. Type it, or remove the withholding until the invoice is paid.',
  paymentOutsidePeriod:
    'This is reported in the month of payment. Correct the date or move the receipt to {datePeriod}.',

  amountMissing: 'The amount billed, before taxes, is missing.',
  amountTooLarge: "DGII's file accepts up to {maxAmount}. Check the amount.",
  itbisAboveRate:
    'The ITBIS is more than 18% of the amount ({maxItbis}). Compare both with the invoice.',
  itbisNotAllowed:
    'A {type} shows no separate ITBIS. Add it to the amount and leave the ITBIS at zero.',
  itbisUnexpected: 'A {type} is billed without ITBIS. Check the ITBIS and the NCF.',
  totalMismatch:
    'The amounts add up to {computedTotal}, but the invoice says {printedTotal}. Check for a missing tax or tip.',
  lateCreditNote:
    'After 30 days, a credit note returns the price but not the ITBIS. It is reported without ITBIS.',
  paymentSplitMismatch:
    'The payments add up to {splitTotal} and must add up to {total}, taxes included. Adjust the split.',

  itbisWithheldAboveBilled:
    'The ITBIS withheld cannot exceed the ITBIS billed ({itbis}). Correct one of the two.',
  itbisWithholdingForPerson:
    "DGII requires ITBIS to be withheld when you pay for an individual's services. Type the amount withheld.",
  itbisWithholdingForInformalPurchase:
    'All the ITBIS is withheld when you pay a purchase receipt. Type the amount withheld.',
  itbisWithholdingForEarlierServices:
    'DGII requires ITBIS withheld when you report paying for services billed in another month. Type the amount withheld.',
  isrWithheldAboveAmount:
    'The ISR withheld cannot exceed the amount billed ({amount}). Correct one of the two.',
  isrTypeMissing: 'Choose the type of ISR withholding.',
  isrAmountMissing: 'Type the ISR withheld, or remove the withholding type.',

  rateMissing: "The exchange rate is missing. Go online to get the Banco Central's, or type it.",
  rateFromEarlierDay: 'There is no rate for {day}. The previous one, of {rateDay}, was used.',
  rateFromLaterDay: 'This rate is for {rateDay}, not {day}. Go online to update it, or type it.',
  rateManual: "The rate was typed in. Confirm that it is the Banco Central's selling rate.",

  payeeNameMissing: "Type the supplier's name in Latin letters.",
  payeeIdMissing: "Type the supplier's tax id in its own country.",
  countryMissing: "Choose the supplier's country.",
  countryNotListed: 'DGII does not accept this country on the 609. Choose one from the list.',
  serviceDetailMissing: 'Choose the service that you paid for.',
  documentNumberMissing: "Type the number of the supplier's invoice.",
  textTooLong: 'DGII accepts up to {maxLength} characters here. Shorten it.',

  voidedNcfInUse:
    'This NCF is on the {form} for {period}. If you voided it, delete it there; otherwise remove it here.',
  voidedNcfElectronic:
    'An e-NCF is voided in your electronic invoicing system. Confirm that it belongs on the 608.',
};
