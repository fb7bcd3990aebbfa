import type { FilingForm, ReceiptForm } from '@cuadre/core';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import * as z from 'zod';

export const receiptFilterSchema = z.enum(['all', 'error', 'warning', 'draft']);
export type ReceiptFilter = z.infer<typeof receiptFilterSchema>;

/** Parameters are strings, because they are also the parts of a browser address. */
export type RouteParams = {
  SignIn: undefined;
  BusinessSetup: undefined;
  Home: undefined;
  Capture: { form?: ReceiptForm } | undefined;
  Camera: { form: ReceiptForm };
  /**
   * `businessId` is the review queue's filter. `manualForm` marks a manual entry, which a reload
   * opens again if it was blank.
   */
  Review: { receiptId: string; from?: 'queue'; businessId?: string; manualForm?: ReceiptForm };
  ReviewQueue: undefined;
  FormList: { form: ReceiptForm; filter?: ReceiptFilter };
  /** With `start`, the screen exports at once if there is nothing to confirm. */
  Export: { form: FilingForm; start?: 'now' };
  VoidedNcfs: undefined;
  /** Without `voidedNcfId`, the screen adds one. */
  VoidedNcf: { voidedNcfId?: string } | undefined;
  ConsumerTotal: undefined;
  AnnexA: undefined;
  Import: { form?: ReceiptForm } | undefined;
  MonthPackage: undefined;
  Board: undefined;
  Clients: undefined;
  /** Without `businessId`, the screen adds a client. */
  BusinessDetails: { businessId?: string } | undefined;
  Paywall: { reason?: 'quota' | 'clients' } | undefined;
  Settings: undefined;
  SyncStatus: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
