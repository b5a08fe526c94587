import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { readText } from './projectFiles.ts';

export function readXml(root: string, file: string): Document {
  const text = readText(root, file);
  try {
    return new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');
  } catch (cause) {
    throw new Error(`${file} is not well-formed XML`, { cause });
  }
}

export function attributeValues(document: Document, tag: string, attribute: string): string[] {
  return [...document.getElementsByTagName(tag)].flatMap(
    (element) => element.getAttribute(attribute) ?? [],
  );
}
