import type { ComponentType } from 'react';
import { AnnexAScreen } from '../screens/annex-a/AnnexAScreen.tsx';
import { BoardScreen } from '../screens/board/BoardScreen.tsx';
import { BusinessDetailsScreen } from '../screens/business-details/BusinessDetailsScreen.tsx';
import { CameraScreen } from '../screens/camera/CameraScreen.tsx';
import { CaptureScreen } from '../screens/capture/CaptureScreen.tsx';
import { ClientsScreen } from '../screens/clients/ClientsScreen.tsx';
import { ConsumerTotalScreen } from '../screens/consumer-total/ConsumerTotalScreen.tsx';
import { ExportScreen } from '../screens/export/ExportScreen.tsx';
import { FormListScreen } from '../screens/form-list/FormListScreen.tsx';
import { HomeScreen } from '../screens/home/HomeScreen.tsx';
import { ImportScreen } from '../screens/import/ImportScreen.tsx';
import { MonthPackageScreen } from '../screens/month-package/MonthPackageScreen.tsx';
import { PaywallScreen } from '../screens/paywall/PaywallScreen.tsx';
import { ReviewQueueScreen } from '../screens/review-queue/ReviewQueueScreen.tsx';
import { ReviewScreen } from '../screens/review/ReviewScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { SyncStatusScreen } from '../screens/sync-status/SyncStatusScreen.tsx';
import { VoidedNcfScreen } from '../screens/voided-ncfs/VoidedNcfScreen.tsx';
import { VoidedNcfsScreen } from '../screens/voided-ncfs/VoidedNcfsScreen.tsx';
import type { RouteName, ScreenProps } from './routes.ts';

type AppRouteName = Exclude<RouteName, 'SignIn' | 'BusinessSetup'>;

/** The screens of a signed-in user who has a business. */
export const APP_SCREENS: { [Name in AppRouteName]: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  Capture: CaptureScreen,
  Camera: CameraScreen,
  Review: ReviewScreen,
  ReviewQueue: ReviewQueueScreen,
  FormList: FormListScreen,
  Board: BoardScreen,
  Import: ImportScreen,
  MonthPackage: MonthPackageScreen,
  Clients: ClientsScreen,
  BusinessDetails: BusinessDetailsScreen,
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  SyncStatus: SyncStatusScreen,
  Export: ExportScreen,
  AnnexA: AnnexAScreen,
  ConsumerTotal: ConsumerTotalScreen,
  VoidedNcfs: VoidedNcfsScreen,
  VoidedNcf: VoidedNcfScreen,
};
