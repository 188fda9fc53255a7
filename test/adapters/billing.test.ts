import { Platform } from 'react-native';

import { createBilling, PRODUCT_ID } from '@/adapters/billing';

const IS_ANDROID = Platform.OS === 'android';
const OK = IS_ANDROID ? 0 : 'success';
const FAILURE_CODES = IS_ANDROID
  ? [-3, -2, -1, 2, 3, 4, 5, 6, 8, 12, 99]
  : ['productUnavailable', 'unknown'];
const PURCHASE = { productIds: [PRODUCT_ID], token: 'token', state: IS_ANDROID ? 1 : 'verified' };
const PURCHASED_RESULT = { status: 'purchased', isPro: true, token: 'token' };

let store, billing, persistPurchase;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  store = {
    [IS_ANDROID ? 'connect' : 'syncPurchases']: jest.fn(async () => ({ code: OK })),
    queryProduct: jest.fn(async () => ({ code: OK, price: '4,99 €' })),
    purchaseQueriedProduct: jest.fn(async () => ({ code: OK, purchases: [PURCHASE] })),
    queryPurchases: jest.fn(async () => ({ code: OK, purchases: [PURCHASE] })),
    acknowledgePurchase: jest.fn(async () => ({ code: OK })),
    addListener: jest.fn(),
  };
  persistPurchase = jest.fn(async () => {});
  billing = createBilling(store);
  billing.onPurchase(persistPurchase);
});

test('the price is the store’s', async () => {
  expect(await billing.getPrice()).toBe('4,99 €');
});

test.each(['buy', 'restore'])('%s persists the purchase, then acknowledges it', async (method) => {
  persistPurchase.mockImplementation(async () =>
    expect(store.acknowledgePurchase).not.toHaveBeenCalled(),
  );

  expect(await billing[method]()).toEqual(PURCHASED_RESULT);
  expect(persistPurchase.mock.calls).toEqual([['token']]);
  expect(store.acknowledgePurchase.mock.calls).toEqual([['token']]);
});

test('a purchase that could not be persisted is not acknowledged', async () => {
  persistPurchase.mockRejectedValue(new Error('disk full'));

  await expect(billing.buy()).rejects.toThrow('disk full');
  expect(store.acknowledgePurchase).not.toHaveBeenCalled();
});

test('a failed acknowledgement keeps Pro and is retried until the store has it', async () => {
  store.acknowledgePurchase.mockRejectedValueOnce(new Error('offline'));
  expect(await billing.buy()).toEqual(PURCHASED_RESULT);
  await billing.refreshPurchases();
  store.queryPurchases.mockResolvedValue({
    code: OK,
    purchases: [{ ...PURCHASE, isAcknowledged: true }],
  });
  await billing.refreshPurchases();

  expect(store.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test.each(
  IS_ANDROID
    ? [
        [1, 'cancelled'],
        [7, 'purchased'],
      ]
    : [
        ['userCancelled', 'cancelled'],
        ['pending', 'pending'],
      ],
)('the purchase code %p means %s', async (code, status) => {
  store.purchaseQueriedProduct.mockResolvedValue({ code });

  expect(await billing.buy()).toMatchObject({ status });
});

test.each(FAILURE_CODES)('the code %p from any call means unavailable', async (code) => {
  store.purchaseQueriedProduct.mockResolvedValue({ code });
  store.queryPurchases.mockResolvedValue({ code, purchases: [] });
  expect([await billing.buy(), await billing.restore()]).toMatchObject([
    { status: 'unavailable' },
    { status: 'unavailable' },
  ]);

  (store.connect ?? store.queryProduct).mockResolvedValue({ code });
  expect(await billing.getPrice()).toBeNull();
});

test.each([
  [{ productIds: ['other'] }, 'notPurchased'],
  ...(IS_ANDROID
    ? [
        [{ state: 2 }, 'pending'],
        [{ state: 0 }, 'unavailable'],
      ]
    : [
        [{ state: 'unverified' }, 'unavailable'],
        [{ state: 'revoked' }, 'notPurchased'],
      ]),
])(
  'a purchase with %j restores as %s, and is neither granted nor acknowledged',
  async (fields, status) => {
    store.queryPurchases.mockResolvedValue({ code: OK, purchases: [{ ...PURCHASE, ...fields }] });

    expect(await billing.restore()).toEqual({ status, isPro: false, token: null });
    expect(persistPurchase).not.toHaveBeenCalled();
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  },
);

test.each(['queryProduct', IS_ANDROID ? 'connect' : 'syncPurchases'])(
  'an empty purchase cache is not an answer when %s fails',
  async (method) => {
    store.queryPurchases.mockResolvedValue({ code: OK, purchases: [] });
    expect(await billing.restore()).toMatchObject({ status: 'notPurchased' });

    store[method].mockRejectedValue(new Error('offline'));
    expect(await billing.restore()).toMatchObject({ status: 'unavailable' });
  },
);

test.each(['buy', 'restore'])('%s gives up on a silent store after 15 seconds', async (method) => {
  (store.connect ?? store.queryProduct).mockReturnValueOnce(new Promise(() => {}));
  const onResult = jest.fn();
  billing[method]().then(onResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult.mock.calls).toMatchObject([[{ status: 'unavailable' }]]);
  expect(await billing[method]()).toEqual(PURCHASED_RESULT);
});

test('time in the payment sheet has no timeout', async () => {
  const response = { code: OK, purchases: [PURCHASE] };
  store.purchaseQueriedProduct.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 120_000, response)),
  );
  const result = billing.buy();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await result).toEqual(PURCHASED_RESULT);
});

test('a late purchase is persisted and acknowledged', async () => {
  const [[, listener]] = store.addListener.mock.calls;
  listener({ code: OK, purchases: [PURCHASE] });
  await jest.advanceTimersByTimeAsync(0);

  expect(persistPurchase).toHaveBeenCalledWith('token');
  expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
});
