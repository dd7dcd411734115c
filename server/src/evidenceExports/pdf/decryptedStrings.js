import {PDFArray, PDFDict, PDFHexString, PDFStream, PDFString} from '@cantoo/pdf-lib';

function encodeStrings(object) {
  if (object instanceof PDFString) {
    return PDFHexString.of(Buffer.from(object.asString(), 'latin1').toString('hex'));
  }
  if (object instanceof PDFStream) {
    encodeStrings(object.dict);
  } else if (object instanceof PDFDict) {
    object.entries().forEach(([key, value]) => object.set(key, encodeStrings(value)));
  } else if (object instanceof PDFArray) {
    object.asArray().forEach((value, index) => object.set(index, encodeStrings(value)));
  }
  return object;
}

/**
 * pdf-lib leaves a literal string unescaped when it decrypts it, so a parenthesis or backslash in a colour table or a
 * field's value would corrupt the output. This rewrites those strings in hexadecimal. An object without a header of its
 * own in `bytes` is in an object stream, whose strings are not encrypted individually.
 */
export function repairDecryptedStrings({context}, bytes) {
  if (!context.isDecrypted) {
    return;
  }
  const headers = bytes.toString('latin1').matchAll(/(?<!\d)(\d+)\s+\d+\s+obj/g);
  const objectNumbers = new Set(Array.from(headers, ([, objectNumber]) => Number(objectNumber)));
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (objectNumbers.has(reference.objectNumber)) {
      context.assign(reference, encodeStrings(object));
    }
  }
}
