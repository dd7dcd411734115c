import {PDFDocument, PDFName, PDFString} from '@cantoo/pdf-lib';
import {expect, it} from 'vitest';
import {repairDecryptedStrings} from './decryptedStrings.js';

/** Returns the text of object 100, a string whose source is `literal`, after the repair of a decrypted `fileText`. */
async function repairString(literal, fileText) {
  const {context} = await PDFDocument.create();
  context.isDecrypted = true;
  context.largestObjectNumber = 99;
  const reference = context.register(context.obj({V: PDFString.of(literal)}));
  repairDecryptedStrings({context}, Buffer.from(fileText));
  return context.lookup(reference).get(PDFName.of('V')).decodeText();
}

it('keeps the backslashes and parentheses of a decrypted string', async () => {
  expect(await repairString('a\\n) b', '100 0 obj')).toBe('a\\n) b');
});

it('leaves a string from an object stream escaped', async () => {
  expect(await repairString('a\\) b', '1100 0 obj')).toBe('a) b');
});
