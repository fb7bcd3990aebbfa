import type { Language } from '@cuadre/core';

const SPANISH_TEXTS = {
  emailTitle: 'Entra a Cuadre',
  emailIntroduction:
    'Te enviaremos un código de 6 dígitos. Si es tu primera vez, con eso creamos tu cuenta.',
  emailLabel: 'Correo electrónico',
  sendCode: 'Enviar código',
  consentStart: 'Al continuar aceptas los',
  terms: 'Términos de uso',
  consentMiddle: 'y la',
  privacy: 'Política de privacidad',
  otherLanguage: 'English',
  codeTitle: 'Revisa tu correo',
  codeIntroduction: 'Escribe los 6 dígitos que enviamos a',
  codeHint: 'Vence en 10 minutos. Si no lo ves, busca en el correo no deseado.',
  codeLabel: 'Código',
  signIn: 'Entrar',
  resend: 'Pedir uno nuevo',
  resent: 'Te enviamos uno nuevo. El anterior ya no sirve.',
  changeEmail: 'Usar otro correo',
  invalidLinkTitle: 'Este enlace no sirve',
  invalidLink: 'Vuelve a Cuadre e inicia sesión otra vez.',
  openApp: 'Ir a Cuadre',
  invalidEmail: 'Escribe tu correo completo, como nombre@empresa.com.',
  malformedCode: 'El código tiene 6 dígitos. Revísalo y escríbelo de nuevo.',
  invalidCode: 'Ese código no es correcto o ya venció. Revísalo o pide uno nuevo.',
  unavailable: 'No pudimos completar este paso. Inténtalo de nuevo en un momento.',
  rateLimited: 'Pediste demasiados códigos. Podrás pedir otro',
};

const ENGLISH_TEXTS: typeof SPANISH_TEXTS = {
  emailTitle: 'Sign in to Cuadre',
  emailIntroduction:
    'We will send you a 6-digit code. If this is your first time, that creates your account.',
  emailLabel: 'Email address',
  sendCode: 'Send code',
  consentStart: 'By continuing you accept the',
  terms: 'Terms of Use',
  consentMiddle: 'and the',
  privacy: 'Privacy Policy',
  otherLanguage: 'Español',
  codeTitle: 'Check your email',
  codeIntroduction: 'Enter the 6 digits that we sent to',
  codeHint: 'It expires in 10 minutes. If you do not see it, check your spam folder.',
  codeLabel: 'Code',
  signIn: 'Sign in',
  resend: 'Get a new one',
  resent: 'We sent you a new one. The previous one no longer works.',
  changeEmail: 'Use another email',
  invalidLinkTitle: 'This link does not work',
  invalidLink: 'Go back to Cuadre and sign in again.',
  openApp: 'Go to Cuadre',
  invalidEmail: 'Enter your full address, such as name@company.com.',
  malformedCode: 'The code has 6 digits. Check it and enter it again.',
  invalidCode: 'That code is wrong or has expired. Check it or get a new one.',
  unavailable: 'We could not complete this step. Try again in a moment.',
  rateLimited: 'You asked for too many codes. You can ask for another',
};

export const SIGN_IN_TEXTS = { es: SPANISH_TEXTS, en: ENGLISH_TEXTS };

export function formatRateLimitMessage(retryAfterSeconds: number, language: Language): string {
  const formatter = new Intl.RelativeTimeFormat(language);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const delay =
    minutes > 60
      ? formatter.format(Math.ceil(minutes / 60), 'hour')
      : formatter.format(minutes, 'minute');
  return `${SIGN_IN_TEXTS[language].rateLimited} ${delay}.`;
}
