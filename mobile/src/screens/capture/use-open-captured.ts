import type { ReceiptForm } from '@cuadre/core';
import { CommonActions } from '@react-navigation/native';
import { useAppNavigation } from '../../navigation/routes.ts';

/**
 * Returns a function that opens Review for exactly one receipt, or else the review queue. It takes
 * the capture screens off the stack, so that Back returns to where the capture began.
 */
export function useOpenCaptured(): (
  receiptIds: readonly string[],
  manualForm?: ReceiptForm,
) => void {
  const navigation = useAppNavigation();

  return (receiptIds, manualForm) => {
    const target =
      receiptIds.length === 1
        ? {
            name: 'Review',
            params: { receiptId: receiptIds[0], ...(manualForm && { manualForm }) },
          }
        : { name: 'ReviewQueue' };
    const removedNames = ['Capture', 'Camera', 'Review', target.name];
    navigation.dispatch((state) => {
      const routes = [...state.routes.filter(({ name }) => !removedNames.includes(name)), target];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
