import { COLORS, expectColor } from '../support/pixels';

import { expect, test } from './testing/fixtures';
import {
  expectInternetPath,
  expectLocalPath,
  expectRelayedPath,
  readSelectedPair,
} from './testing/mediaPath';
import { PHONE_LOCATIONS, setNatType } from './testing/topology';

// The `sender` fixture has checked the display's pixels before each test that uses it.

test.describe('on one LAN with no internet and no relay', () => {
  test.use({ deployment: 'lan', initialFault: 'noInternet' });

  test('video takes the direct path', ({ sender }) =>
    expectLocalPath(sender, PHONE_LOCATIONS.school.address));
});

test.describe('on one LAN with a relay available', () => {
  test('video takes the direct path', ({ sender }) =>
    expectLocalPath(sender, PHONE_LOCATIONS.school.address));
});

test.describe('behind separate NATs', () => {
  test.use({ phoneLocation: PHONE_LOCATIONS.mobile });

  test('video goes from one NAT to the other', ({ sender }) => expectInternetPath(sender));

  test('video takes the relay when one NAT is symmetric', async ({ network, phone, display }) => {
    setNatType(network.mobileRouter, 'symmetric');

    await phone.startBroadcast(COLORS.red);

    await expectColor(display.getSlot(phone.name), COLORS.red);
    await expectRelayedPath(phone);
  });
});

test.describe('with Wi-Fi client isolation', () => {
  test.use({ initialFault: 'noDirectPath' });

  test('video takes the relay', ({ sender }) => expectRelayedPath(sender));
});

test.describe('with UDP blocked', () => {
  test.use({ initialFault: 'noUdp' });

  test('video takes the relay over TCP', async ({ sender }) => {
    await expectRelayedPath(sender);
    expect((await readSelectedPair(sender)).local?.relayProtocol).toMatch(/^(tcp|tls)$/);
  });
});

test.describe('with only TCP port 443 open', () => {
  test.use({ initialFault: 'onlyPort443' });

  test('video takes the relay over TLS', async ({ sender }) => {
    await expectRelayedPath(sender);
    expect((await readSelectedPair(sender)).local?.relayProtocol).toBe('tls');
  });
});
