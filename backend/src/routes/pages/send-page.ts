import type { Language, LocalizedText } from '@cuadre/core';
import type { FastifyReply } from 'fastify';
import { renderTemplate } from '../../lib/templates.ts';

const DISCLAIMER: LocalizedText = {
  es: 'Cuadre es independiente y no está afiliado a la DGII.',
  en: 'Cuadre is independent and is not affiliated with DGII.',
};

interface PageData extends Record<string, unknown> {
  language: Language;
  /** The document's title and its h1. */
  title: string;
  /** Selects the wide layout, for long text. */
  isDocument?: boolean;
}

/** Sends `views/<templateName>.eta` inside the branded layout. */
export function sendPage(reply: FastifyReply, templateName: string, data: PageData): FastifyReply {
  const content = renderTemplate(templateName, data);
  const html = renderTemplate('layout', {
    ...data,
    content,
    disclaimer: DISCLAIMER[data.language],
  });
  return reply.type('text/html; charset=utf-8').send(html);
}
