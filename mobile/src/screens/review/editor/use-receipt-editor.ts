import {
  addDependentDefaults,
  applyReceiptPatch,
  clearStaleRate,
  getExchangeRateDay,
  listEnteredFields,
  MISSING_VALUE_CODES,
  type InvoiceField,
  type Issue,
  type Receipt,
  type ReceiptPatch,
  type ValidatedReceipt,
} from '@cuadre/core';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToast } from '../../../components/ui/index.ts';
import type { AppErrorCode } from '../../../services/index.ts';
import { selectReceipts, useAppStore } from '../../../store/index.ts';
import { useAutosave } from './use-autosave.ts';
import { useFieldFocus, type FieldFocus } from './use-field-focus.ts';

/** `label` identifies it, because the inputs of a payment split share one field. */
interface EditorInput {
  field: InvoiceField;
  label: string;
}

export interface ReceiptEditor extends FieldFocus {
  /** The stored receipt with the edits being written. Its issues are those of the stored one. */
  receipt: ValidatedReceipt;
  visibleIssues: readonly Issue[];
  writeErrorCode: AppErrorCode | null;
  /** The inputs whose text does not parse. */
  unparsableInputs: readonly EditorInput[];
  /** Stores a typed edit after a pause. */
  queueEdit: (patch: ReceiptPatch) => void;
  /**
   * Stores a chosen value at once. On a phone a tap does not blur the focused field, so a patch
   * that depends on typed values is a function of the receipt with the queued edits.
   */
  commitEdit: (patch: ReceiptPatch | ((latest: Receipt) => ReceiptPatch)) => void;
  flushEdits: () => Promise<boolean>;
  hasQueuedEdits: () => boolean;
  setParsable: (input: EditorInput, isParsable: boolean) => void;
  /** Resolves to whether the store holds exactly what the form shows. If not, it tells the user. */
  finishEditing: () => Promise<boolean>;
}

function overlayPatch(receipt: ValidatedReceipt, patch: ReceiptPatch | null): ValidatedReceipt {
  return patch
    ? { ...receipt, ...applyReceiptPatch(receipt, clearStaleRate(receipt, patch)) }
    : receipt;
}

/** A draft without a reading starts empty, so a missing value shows only once its field is left. */
function listVisibleIssues(receipt: ValidatedReceipt, visitedFields: readonly string[]): Issue[] {
  if (receipt.awaiting === null || receipt.extractionConfidence !== null) return receipt.issues;
  return receipt.issues.filter(({ code, field }) => {
    if (code === 'rateMissing') return getExchangeRateDay(receipt) !== null;
    const isMissingValue = MISSING_VALUE_CODES.has(code) || code === 'serviceDetailMissing';
    return !isMissingValue || visitedFields.includes(field);
  });
}

export function useCreateReceiptEditor(storedReceipt: ValidatedReceipt): ReceiptEditor {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const { flushedPatch, writeErrorCode, queuePatch, getQueuedPatch, flushEdits } = useAutosave(
    storedReceipt.id,
  );
  const receipt = overlayPatch(storedReceipt, flushedPatch);
  const focus = useFieldFocus(receipt);
  const [typedFields] = useState(() => new Set<string>(listEnteredFields(storedReceipt)));
  const [unparsableInputs, setUnparsableInputs] = useState<readonly EditorInput[]>([]);

  const getLatestReceipt = (): Receipt => overlayPatch(storedReceipt, getQueuedPatch());

  const queueEdit = (patch: ReceiptPatch): void => {
    Object.keys(patch).forEach((field) => typedFields.add(field));
    queuePatch(
      addDependentDefaults({
        receipt: getLatestReceipt(),
        patch,
        previousReceipts: selectReceipts(store.getState(), receipt.businessId),
        typedFields: [...typedFields],
      }),
    );
  };

  return {
    ...focus,
    receipt,
    visibleIssues: listVisibleIssues(receipt, focus.visitedFields),
    writeErrorCode,
    unparsableInputs,
    queueEdit,
    flushEdits,
    hasQueuedEdits: () => getQueuedPatch() !== null,
    commitEdit(patch) {
      queueEdit(typeof patch === 'function' ? patch(getLatestReceipt()) : patch);
      void flushEdits();
      // A focused field keeps showing its typed text, which `patch` may replace.
      Keyboard.dismiss();
    },
    setParsable(input, isParsable) {
      setUnparsableInputs((inputs) => {
        const otherInputs = inputs.filter(({ label }) => label !== input.label);
        const wasParsable = otherInputs.length === inputs.length;
        if (isParsable === wasParsable) return inputs;
        return isParsable ? otherInputs : [...inputs, input];
      });
    },
    async finishEditing() {
      Keyboard.dismiss();
      const [input] = unparsableInputs;
      if (!input) return flushEdits();
      focus.revealField(input.field);
      showToast({ tone: 'error', message: t('review.fixFieldFirst', { label: input.label }) });
      return false;
    },
  };
}

export const ReceiptEditorContext = createContext<ReceiptEditor | null>(null);

export function useReceiptEditor(): ReceiptEditor {
  const editor = use(ReceiptEditorContext);
  if (!editor) throw new Error('useReceiptEditor requires a ReceiptEditorContext ancestor');
  return editor;
}
