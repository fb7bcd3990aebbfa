import { networkInterfaces } from 'node:os';
import { SetupError } from '../server/setup-error.ts';

/** Expo's REACT_NATIVE_PACKAGER_HOSTNAME selects the address on a computer that has several. */
export function getLanAddress(): string {
  const firstExternalAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? firstExternalAddress;
  if (!address) throw new SetupError('No LAN address found. Set REACT_NATIVE_PACKAGER_HOSTNAME.');
  return address;
}
