import {describe, expect, it} from 'vitest';
import {normalizeFileName} from './fileName.js';

describe('normalizeFileName', () => {
  it.each([
    ['Nguyễn – CPR 2026.PDF', 'Nguyễn – CPR 2026.PDF'],
    ['Cafe\u0301.pdf', 'Café.pdf'],
    ['CPR 12/03/2026.pdf', 'CPR 12-03-2026.pdf'],
    ['../../certificates/CPR.pdf', 'certificates-CPR.pdf'],
    ['..\\mia\\CPR.pdf', 'mia-CPR.pdf'],
    ['..', 'Evidence.pdf'],
    ['CPR\0\r\n\u202e.pdf', 'CPR.pdf'],
    ['Scan 12.03.2026', 'Scan 12.03.2026.pdf'],
    ['Scan.jpg', 'Scan.pdf'],
    ['page.html', 'page.html.pdf'],
    ['', 'Evidence.pdf'],
  ])('turns the PDF name %j into %j', (name, expectedName) => {
    expect(normalizeFileName(name, 'application/pdf')).toBe(expectedName);
  });

  it('shortens a long name between characters and keeps its extension', () => {
    expect(normalizeFileName(`${'🦷'.repeat(300)}.png`, 'image/png')).toBe(`${'🦷'.repeat(196)}.png`);
  });
});
