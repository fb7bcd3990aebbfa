import { EventEmitter } from 'node:events';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppError, isSystemDialogOpen } from '../../../src/services/index.ts';
import { createStoreBilling } from './store-billing.ts';

// Only the native module is mocked, so expo-iap's own validation and error mapping run.
const mockNative = {};
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  return {
    ...core,
    requireNativeModule: (name) =>
      name === 'ExpoIap' ? mockNative : core.requireNativeModule(name),
  };
});

const USER_ID = '0b0e8f6c-55d1-4c57-9d4e-2f6d3c1a7b90';
const PRO_SKU = 'app.cuadre.pro.monthly';
const BUSINESS_SKU = 'app.cuadre.business.monthly';

const nativeEvents = new EventEmitter();
let lastTransactionId = 0;
let account;

function buildPurchase(overrides = {}) {
  lastTransactionId += 1;
  return {
    id: String(lastTransactionId),
    transactionId: String(lastTransactionId),
    purchaseToken: `token-${lastTransactionId}`,
    productId: PRO_SKU,
    purchaseState: 'purchased',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: 1,
    ...overrides,
  };
}

function buildProduct(id) {
  const buildOffer = (offerTokenAndroid, pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const subscriptionOffers = [buildOffer('trial', [{}, {}]), buildOffer('base-plan', [{}])];
  return { id, platform: Platform.OS, type: 'subs', displayPrice: 'RD$599.00', subscriptionOffers };
}

function setUpPlatform(os) {
  jest.replaceProperty(Platform, 'OS', os);
  account = { userId: USER_ID, planId: 'free', verifyPurchase: jest.fn(async () => 'pro') };
  Object.assign(mockNative, {
    initConnection: async () => true,
    syncIOS: async () => true,
    fetchProducts: async () => [PRO_SKU, BUSINESS_SKU].map(buildProduct),
    getAvailableItems: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => [buildPurchase()]),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(async () => true),
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
  });
}

/** The sheet's outcome arrives as an event, and the request's own promise never settles. */
function endSheetWithEvent(eventName, payload) {
  mockNative.requestPurchase.mockImplementation(
    () => new Promise(() => nativeEvents.emit(eventName, payload)),
  );
}

const purchasePlan = (planId = 'pro') => createStoreBilling().purchase(planId, account);

describe.each([
  { os: 'ios', store: 'apple', tokenField: 'transactionId', finishMethod: 'finishTransaction' },
  {
    os: 'android',
    store: 'google',
    tokenField: 'purchaseToken',
    finishMethod: 'acknowledgePurchaseAndroid',
  },
])('on $os', ({ os, store, tokenField, finishMethod }) => {
  beforeEach(() => setUpPlatform(os));

  it("returns the store's prices", async () => {
    expect(await createStoreBilling().getPlans()).toContainEqual({
      planId: 'pro',
      displayPrice: 'RD$599.00',
    });
  });

  it('has the server verify a purchase, and finishes it', async () => {
    const purchase = buildPurchase();
    endSheetWithEvent('purchase-updated', purchase);
    expect(await purchasePlan()).toEqual({ status: 'active', planId: 'pro' });
    expect(account.verifyPurchase).toHaveBeenCalledWith({ store, token: purchase[tokenField] });
    expect(mockNative[finishMethod]).toHaveBeenCalledTimes(1);
  });

  it('leaves a purchase unfinished while the server is unreachable', async () => {
    account.verifyPurchase.mockRejectedValue(new AppError('network_error', 'Offline'));
    expect(await purchasePlan()).toEqual({ status: 'failed', errorCode: 'network_error' });
    expect(mockNative[finishMethod]).not.toHaveBeenCalled();
  });

  it.each([
    ['user-cancelled', { status: 'canceled' }],
    ['deferred-payment', { status: 'pending' }],
    ['service-error', { status: 'failed', errorCode: 'store_error' }],
  ])('maps the error %s', async (code, expectedResult) => {
    endSheetWithEvent('purchase-error', { code, message: code });
    expect(await purchasePlan()).toEqual(expectedResult);
  });

  it('verifies nothing while the payment is pending', async () => {
    endSheetWithEvent('purchase-updated', buildPurchase({ purchaseState: 'pending' }));
    expect(await purchasePlan()).toEqual({ status: 'pending' });
    expect(account.verifyPurchase).not.toHaveBeenCalled();
  });

  it('exempts the purchase sheet from the app lock', async () => {
    let wasExempt = false;
    mockNative.requestPurchase.mockImplementation(async () => {
      wasExempt = isSystemDialogOpen();
      return [buildPurchase()];
    });
    await purchasePlan();
    expect(wasExempt).toBe(true);
  });

  it('opens no sheet when the subscription is bound to another account', async () => {
    mockNative.getAvailableItems.mockResolvedValue([buildPurchase()]);
    account.verifyPurchase.mockRejectedValue(new AppError('purchase_already_claimed', 'Claimed'));
    expect(await purchasePlan('business')).toMatchObject({ errorCode: 'purchase_already_claimed' });
    expect(mockNative.requestPurchase).not.toHaveBeenCalled();
  });

  it('opens no sheet when another store pays for the plan', async () => {
    account.planId = 'pro';
    expect(await purchasePlan('business')).toMatchObject({ errorCode: 'subscribed_elsewhere' });
    expect(mockNative.requestPurchase).not.toHaveBeenCalled();
  });

  it("restores the store account's subscription", async () => {
    mockNative.getAvailableItems.mockResolvedValue([buildPurchase()]);
    expect(await createStoreBilling().restore(account)).toEqual({
      status: 'active',
      planId: 'pro',
    });
  });

  it('reports that there is nothing to restore', async () => {
    expect(await createStoreBilling().restore(account)).toEqual({ status: 'notFound' });
  });

  it('completes a purchase that was paid while the app was closed', async () => {
    mockNative.getAvailableItems.mockResolvedValue([buildPurchase()]);
    const unsubscribe = createStoreBilling().observePurchases(account);
    await waitFor(() => expect(mockNative[finishMethod]).toHaveBeenCalled());
    unsubscribe();
  });

  it('completes a pending purchase when the store confirms it', async () => {
    const unsubscribe = createStoreBilling().observePurchases(account);
    nativeEvents.emit('purchase-updated', buildPurchase());
    await waitFor(() => expect(mockNative[finishMethod]).toHaveBeenCalled());
    unsubscribe();
  });
});

describe('the purchase request', () => {
  const getRequest = () => mockNative.requestPurchase.mock.calls[0][0];

  it('names the user to the App Store', async () => {
    setUpPlatform('ios');
    await purchasePlan();
    expect(getRequest()).toEqual({
      type: 'subs',
      request: { apple: { sku: PRO_SKU, appAccountToken: USER_ID } },
    });
  });

  it('names the user and the base plan to Google Play', async () => {
    setUpPlatform('android');
    await purchasePlan();
    expect(getRequest()).toMatchObject({
      obfuscatedAccountId: USER_ID,
      subscriptionOffers: [{ sku: PRO_SKU, offerToken: 'base-plan' }],
    });
  });

  it.each([
    ['pro', 'business', 'charge-prorated-price'],
    ['business', 'pro', 'deferred'],
  ])('replaces %s with %s on Google Play as %s', async (currentPlanId, planId, replacementMode) => {
    setUpPlatform('android');
    const purchase = buildPurchase({ productId: `app.cuadre.${currentPlanId}.monthly` });
    mockNative.getAvailableItems.mockResolvedValue([purchase]);
    account.verifyPurchase.mockResolvedValue(currentPlanId);
    await purchasePlan(planId);
    expect(getRequest()).toMatchObject({
      purchaseToken: purchase.purchaseToken,
      subscriptionProductReplacementParams: { oldProductId: purchase.productId, replacementMode },
    });
  });
});
