import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { biometricLock } from './biometric-lock.ts';

jest.mock('expo-local-authentication');

const PROMPT = { message: 'Confirma que eres tú', cancelLabel: 'Cancelar' };

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('reports the availability of security level %s as %p', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await biometricLock.isAvailable()).toBe(expected);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
])('resolves the result %j to %p', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);
  expect(await biometricLock.authenticate(PROMPT)).toBe(expected);
});

it('leaves the passcode fallback enabled', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await biometricLock.authenticate(PROMPT);
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: PROMPT.message,
    cancelLabel: PROMPT.cancelLabel,
  });
});
