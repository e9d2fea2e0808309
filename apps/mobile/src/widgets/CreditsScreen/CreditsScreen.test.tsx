import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '@test/createTestDevice';
import { advanceTime, renderApp, restartApp } from '@test/renderApp';

const UNREDEEMED_MESSAGE = /the credits haven't arrived yet/;

function findBuyButton() {
  return screen.findByRole('button', { name: /^Buy 10 credits/ });
}

async function buySmallPack(device = createTestDevice()) {
  await renderApp({ url: '/credits', device });
  fireEvent.press(await findBuyButton());
  await advanceTime(100);
  return device;
}

async function buyWhileRedeemFails(errorCode = 'unavailable') {
  const device = createTestDevice();
  device.server.forcedErrors.set('/credits/redeem', errorCode);
  await buySmallPack(device);
  device.server.forcedErrors.clear();
  return device;
}

describe('on opening', () => {
  it('offers the three packs with their prices', async () => {
    await renderApp({ url: '/credits' });

    const buttons = await screen.findAllByRole('button', { name: /^Buy/ });

    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Buy 10 credits for $1.99',
      'Buy 50 credits for $7.99',
      'Buy 150 credits for $19.99',
    ]);
  });

  it("shows the store's localized price in place of the server's", async () => {
    const device = createTestDevice();
    device.services.billing.products = async () => [
      { id: 'credits_10', price: 2.29, currency: 'EUR', displayPrice: '2,29 €' },
    ];

    await renderApp({ url: '/credits', device });

    expect(await screen.findByRole('button', { name: 'Buy 10 credits for 2,29 €' })).toBeOnTheScreen();
  });

  it('shows a dash for a balance that was never loaded', async () => {
    const device = createTestDevice();
    device.setOnline(false);

    await renderApp({ url: '/credits', device });

    expect(screen.getByLabelText('Credits: unknown')).toHaveTextContent('–');
  });

  it('shows the cached balance after an offline restart', async () => {
    const device = await renderApp({ url: '/credits', device: createTestDevice({ balance: 7 }) });
    await findBuyButton();
    act(() => device.setOnline(false));

    await restartApp({ url: '/credits', device });

    expect(screen.getByLabelText('Credits: 7')).toBeOnTheScreen();
  });

  it('loads the packs on Retry after the server was unreachable', async () => {
    const device = createTestDevice();
    device.server.isReachable = false;
    await renderApp({ url: '/credits', device });
    await advanceTime(2000);
    device.server.isReachable = true;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findBuyButton()).toBeEnabled();
  });
});

it('disables buying while offline', async () => {
  const device = await renderApp({ url: '/credits' });
  await findBuyButton();

  act(() => device.setOnline(false));

  expect(await findBuyButton()).toBeDisabled();
});

it('follows a balance change on the server', async () => {
  const device = await renderApp({ url: '/credits' });
  await findBuyButton();

  act(() => device.server.setBalance(device.installId, 9));
  await advanceTime(100);

  expect(screen.getByLabelText('Credits: 9')).toBeOnTheScreen();
});

describe('a paid order', () => {
  it('raises the balance', async () => {
    await buySmallPack();

    expect(screen.getByLabelText('Credits: 12')).toBeOnTheScreen();
  });

  it('appears in the history', async () => {
    await buySmallPack();

    expect(await screen.findByText('10-credit pack')).toBeOnTheScreen();
  });

  it('is finished with the store', async () => {
    const device = await buySmallPack();

    expect(await device.services.billing.listUnfinishedPurchases()).toEqual([]);
  });
});

describe('an unpaid order', () => {
  it.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /didn't go through/],
    ['pending', /Waiting for approval/],
    ['storeUnreachable', /Can't reach the store/],
  ])('is explained and not credited when it ends as %s', async (purchaseOutcome, expectedMessage) => {
    const device = await buySmallPack(Object.assign(createTestDevice(), { purchaseOutcome }));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(device.getServerBalance()).toBe(2);
  });

  it.each([
    ['cancelled', 'Not charged'],
    ['storeUnreachable', 'Not charged'],
    ['pending', 'Not paid yet'],
  ])('is in the history after a restart when it ends as %s', async (purchaseOutcome, expectedLabel) => {
    const device = await buySmallPack(Object.assign(createTestDevice(), { purchaseOutcome }));

    await restartApp({ url: '/credits', device });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('is credited once it is approved', async () => {
    const device = await buySmallPack(Object.assign(createTestDevice(), { purchaseOutcome: 'pending' }));

    act(() => device.services.billing.approvePendingOrders());
    await advanceTime(100);

    expect(await screen.findByLabelText('Credits: 12')).toBeOnTheScreen();
    expect(screen.queryByText(/Waiting for approval|Not paid yet/)).toBeNull();
  });
});

describe('a paid order that the server did not credit', () => {
  it('is reported', async () => {
    await buyWhileRedeemFails();

    expect(screen.getByText(UNREDEEMED_MESSAGE)).toBeOnTheScreen();
  });

  it.each(['unavailable', 'invalid_receipt'])('stays unfinished with the store after %s', async errorCode => {
    const device = await buyWhileRedeemFails(errorCode);

    expect(await device.services.billing.listUnfinishedPurchases()).toHaveLength(1);
  });

  it('is credited on Retry', async () => {
    await buyWhileRedeemFails();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(100);

    expect(await screen.findByLabelText('Credits: 12')).toBeOnTheScreen();
    expect(screen.queryByText(UNREDEEMED_MESSAGE)).toBeNull();
  });

  it('is credited exactly once by later launches', async () => {
    const device = await buyWhileRedeemFails();

    await restartApp({ url: '/credits', device });
    await restartApp({ url: '/credits', device });

    expect(device.getServerBalance()).toBe(12);
  });

  it('is credited from the stored receipt when the store is unreachable at launch', async () => {
    const device = await buyWhileRedeemFails();
    device.services.billing.listUnfinishedPurchases = () => Promise.reject(new Error('store unreachable'));

    await restartApp({ url: '/credits', device });

    expect(device.getServerBalance()).toBe(12);
  });

  it('is credited at launch when the app was closed before it saw the receipt', async () => {
    const device = createTestDevice();
    await device.services.billing.buy('credits_50');

    await renderApp({ url: '/credits', device });

    expect(device.getServerBalance()).toBe(52);
  });
});
