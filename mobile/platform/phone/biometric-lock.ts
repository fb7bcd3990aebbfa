import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { BiometricLock } from '../../src/services/index.ts';

export const biometricLock: BiometricLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate({ message, cancelLabel }) {
    return (await authenticateAsync({ promptMessage: message, cancelLabel })).success;
  },
};
