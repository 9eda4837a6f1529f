import type { Phone } from '../../support/Phone';

import { setFaults } from './faults';
import { movePhone, type PhoneLocation, type TestNetwork } from './topology';

/** Moves the phone, and reports the new address to the app as its system would. */
export async function changePhoneAddress(
  network: TestNetwork,
  phone: Phone,
  location: PhoneLocation,
): Promise<void> {
  movePhone(network, location);
  await phone.device.runCommand('setIpAddress', location.address);
}

/** Cuts or restores the phone's link, and reports it to the app as its system would. */
export async function setAirplaneMode(
  network: TestNetwork,
  phone: Phone,
  isEnabled: boolean,
): Promise<void> {
  setFaults(network, isEnabled ? ['phoneOutage'] : []);
  await phone.device.runCommand('setNetwork', isEnabled ? 'airplane' : 'online');
}
