import type { Language } from '@cuadre/core';
import type { MailMessage } from '../../integrations/mailer.ts';
import { renderTemplate } from '../../lib/templates.ts';

const MAIL_TEXTS = {
  es: {
    subject: 'es tu código para entrar a Cuadre',
    introduction: 'Escribe este código para entrar a Cuadre:',
    validity: 'Vence en 10 minutos y solo sirve una vez. No lo compartas con nadie.',
    notRequested: 'Si no lo pediste, ignora este correo: nadie puede entrar sin el código.',
  },
  en: {
    subject: 'is your Cuadre sign-in code',
    introduction: 'Enter this code to sign in to Cuadre:',
    validity: 'It expires in 10 minutes and works only once. Do not share it with anyone.',
    notRequested: 'If you did not ask for it, ignore this email: nobody can sign in without it.',
  },
};

export function buildCodeMail(email: string, code: string, language: Language): MailMessage {
  const texts = MAIL_TEXTS[language];
  return {
    to: email,
    subject: `${code} ${texts.subject}`,
    text: [texts.introduction, code, texts.validity, texts.notRequested].join('\n\n'),
    html: renderTemplate('code-mail', { language, texts, code }),
  };
}
