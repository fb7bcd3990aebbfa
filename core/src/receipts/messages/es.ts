/** `{name}` stands for the issue's parameter of that name. */
export const SPANISH_MESSAGES = {
  taxIdMissing: 'Falta el RNC o la cédula. Escríbelo como aparece en la factura.',
  taxIdMalformed: 'El RNC lleva 9 dígitos y la cédula 11. Revisa el número.',
  taxIdCheckDigit:
    'Este número no pasa la verificación y casi seguro tiene un dígito mal. Compáralo con la factura.',
  taxIdIsFiler: 'Este es el RNC de tu propio negocio. Aquí va el de la otra parte.',
  cedulaRequired: 'Un comprobante de compras lleva la cédula del vendedor, de 11 dígitos.',
  buyerRequired:
    'Desde RD$ 250,000, una factura de consumo lleva el RNC, la cédula o el pasaporte del cliente.',
  passportMalformed: 'Escribe el pasaporte con letras y números, hasta {maxLength}.',
  otherBuyer:
    'La factura está a nombre de otro RNC ({taxId}). Solo da crédito fiscal si está a nombre de tu negocio.',
  otherIssuer: 'Esta factura la emitió otro RNC ({taxId}). Confirma que es de este negocio.',

  ncfMissing: 'Falta el NCF. Escríbelo como aparece en la factura.',
  ncfMalformed:
    'El NCF no es válido. Lleva una B y 10 dígitos (B0100000001) o una E y 12 (E310000000001).',
  ncfTypeUnknown: 'El tipo {type} no existe. Revisa los dos dígitos que siguen a la letra.',
  ncfTypeWrongForm: 'Un {type} no va en el {form}. Corrige el NCF o pásalo al {expectedForm}.',
  ncfNotForPaymentAbroad:
    'Un pago al exterior solo lleva un B17 o un E47. Si no emitiste uno, deja el NCF vacío.',
  modifiedNcfMissing: 'Escribe el NCF de la factura que esta nota modifica.',
  modifiedNcfIsOwn: 'Aquí va el NCF de la factura original, no el de la nota.',
  modifiedNcfIsConsumerNote:
    'Ese NCF es de otra nota, que modifica una factura de consumo. Escribe el de la factura ({ncf}).',
  consumerPurchase:
    'Factura de consumo: no da crédito fiscal. Queda fuera del 606; pide una de crédito fiscal con tu RNC.',
  consumerPurchaseNote: 'Esta nota modifica una factura de consumo, así que queda fuera del 606.',
  consumerSale:
    'Factura de consumo menor de RD$ 250,000: no lleva fila en el 607. Va en el resumen de consumo.',
  consumerSaleNearThreshold:
    'Llega a RD$ 250,000 solo con los impuestos. Medimos el límite sin ellos; confirma con la DGII si debe llevar fila.',
  textCorrection:
    'Esta nota no tiene monto, así que queda fuera del archivo. Si cambia un monto, escríbelo.',

  duplicate:
    'Comprobante duplicado: este NCF ya está en el {form} de {period}. Corrige el NCF o elimina uno de los dos.',
  duplicateDocument:
    'Pago duplicado: este documento ya está en el 609 de {period}. Corrige el número o elimina uno de los dos.',
  duplicateAcrossForms:
    'Este NCF y este RNC también están en el {form} de {period}. Confirma que son una compra y una venta distintas.',

  issueDateMissing: 'Falta la fecha de la factura.',
  dateInFuture: 'Esta fecha es futura. Revisa el día, el mes y el año.',
  issueDateAfterPeriod:
    'La fecha es posterior al período {period}. Corrígela o mueve el comprobante a {datePeriod}.',
  issueDateLongAgo:
    'La factura es de {datePeriod}, {monthCount} meses antes del período. Revisa la fecha y que no la hayas reportado ya.',
  paymentBeforeIssue:
    'El pago no puede ser anterior a la factura ({issueDate}). Corrige una de las dos fechas.',
  paymentDateMissing:
    'Una retención necesita la fecha de pago. Escríbela, o quita la retención hasta que se pague.',
  paymentOutsidePeriod:
    'Esto se reporta en el mes del pago. Corrige la fecha o mueve el comprobante a {datePeriod}.',

  amountMissing: 'Falta el monto facturado, sin impuestos.',
  amountTooLarge: 'El archivo de la DGII admite hasta {maxAmount}. Revisa el monto.',
  itbisAboveRate: 'El ITBIS pasa del 18 % del monto ({maxItbis}). Compara los dos con la factura.',
  itbisNotAllowed: 'Un {type} no lleva ITBIS aparte. Súmalo al monto y deja el ITBIS en cero.',
  itbisUnexpected: 'Un {type} se factura sin ITBIS. Revisa el ITBIS y el NCF.',
  totalMismatch:
    'Los montos suman {computedTotal}, pero la factura dice {printedTotal}. Revisa si falta un impuesto o la propina.',
  lateCreditNote:
    'Pasados 30 días, una nota de crédito devuelve el precio pero no el ITBIS. Se reporta sin ITBIS.',
  paymentSplitMismatch:
    'Las formas de pago suman {splitTotal} y deben sumar {total}, con impuestos. Ajusta el desglose.',

  itbisWithheldAboveBilled:
    'El ITBIS retenido no puede pasar del facturado ({itbis}). Corrige uno de los dos.',
  itbisWithholdingForPerson:
    'Al pagar servicios a una persona física, la DGII exige retener el ITBIS. Escribe lo retenido.',
  itbisWithholdingForInformalPurchase:
    'Al pagar un comprobante de compras se retiene todo el ITBIS. Escribe lo retenido.',
  itbisWithholdingForEarlierServices:
    'La DGII exige ITBIS retenido al reportar el pago de servicios facturados en otro mes. Escribe lo retenido.',
  isrWithheldAboveAmount:
    'El ISR retenido no puede pasar del monto facturado ({amount}). Corrige uno de los dos.',
  isrTypeMissing: 'Elige el tipo de retención de ISR.',
  isrAmountMissing: 'Escribe el ISR retenido, o quita el tipo de retención.',

  rateMissing: 'Falta la tasa de cambio. Conéctate para traer la del Banco Central, o escríbela.',
  rateFromEarlierDay: 'No hay tasa del {day}. Se usó la anterior, del {rateDay}.',
  rateFromLaterDay:
    'Esta tasa es del {rateDay}, no del {day}. Conéctate para actualizarla, o escríbela.',
  rateManual: 'Tasa escrita a mano. Confirma que es la de venta del Banco Central.',

  payeeNameMissing: 'Escribe el nombre del proveedor, en letras latinas.',
  payeeIdMissing: 'Escribe la identificación tributaria del proveedor en su país.',
  countryMissing: 'Elige el país del proveedor.',
  countryNotListed: 'La DGII no admite este país en el 609. Elige uno de la lista.',
  serviceDetailMissing: 'Elige el servicio que pagaste.',
  documentNumberMissing: 'Escribe el número de la factura del proveedor.',
  textTooLong: 'La DGII admite hasta {maxLength} caracteres aquí. Acórtalo.',

  voidedNcfInUse:
    'Este NCF está en el {form} de {period}. Si lo anulaste, elimínalo de allí; si no, quítalo de aquí.',
  voidedNcfElectronic:
    'Un e-NCF se anula en tu sistema de facturación electrónica. Confirma que debe ir en el 608.',
};

export type IssueCode = keyof typeof SPANISH_MESSAGES;
