import { EntityDecoder } from '@nodable/entities';
import { decodeBuffer } from 'encoding-sniffer';
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { ReadError } from '../invoice-reader.ts';
import { ecfSchema, REPEATED_ELEMENTS, type Ecf } from './ecf-schema.ts';

function parseXml(xml: string): Record<string, unknown> {
  const parser = new XMLParser({
    // Cédulas and codes have leading zeros.
    parseTagValue: false,
    removeNSPrefix: true,
    isArray: (name) => REPEATED_ELEMENTS.includes(name),
    entityDecoder: new EntityDecoder(),
  });
  try {
    // The parser alone accepts a truncated file.
    SyntaxValidator.validate(xml);
    return parser.parse(xml);
  } catch {
    // The library's message quotes the file.
    throw new ReadError('unreadable_file', 'The XML file is not well formed.');
  }
}

function removeEmptyElements(node: unknown): unknown {
  if (typeof node !== 'object' || node === null) return node === '' ? undefined : node;
  const entries = Object.entries(node)
    .map(([name, child]) => [name, removeEmptyElements(child)])
    .filter(([, child]) => child !== undefined);
  if (entries.length === 0) return undefined;
  return Array.isArray(node) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

export function parseEcf(file: Uint8Array): Ecf {
  const xml = decodeBuffer(Buffer.from(file), { defaultEncoding: 'utf-8' }).trim();
  // A DOCTYPE can declare entities that expand to gigabytes, and no e-CF has one.
  if (/<!DOCTYPE/i.test(xml)) {
    throw new ReadError('unsupported_file', 'The XML file has a DOCTYPE declaration.');
  }
  const { ECF: root } = parseXml(xml);
  if (root === undefined) throw new ReadError('not_an_invoice', 'The root element is not ECF.');

  const result = ecfSchema.safeParse(removeEmptyElements(root));
  if (!result.success) {
    const path = ['ECF', ...(result.error.issues[0]?.path ?? [])].join('/');
    throw new ReadError('unreadable_file', `The element ${path} is missing or malformed.`);
  }
  return result.data;
}
