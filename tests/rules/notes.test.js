import * as fc from 'fast-check';
import { entryProblems, suggestNotes } from '@/lib/domain/entry';
import { searchTerms, splitByMatches } from '@/lib/domain/search';
import { fold } from '@/lib/domain/text';
import { english } from '../support/world';

test('a note may hold 200 code points, not counting the space around it', () => {
  expect(entryProblems({ note: ` ${'😀'.repeat(200)}\n` }).note).toBeUndefined();
  expect(entryProblems({ note: '😀'.repeat(201) }).note).toBe('The note is too long: 201 of 200 characters.');
});

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'CAFÉ'],
  ['ЗАКАЗ', 'заказ'],
  ['ΟΔΌΣ', 'οδος'],
  ['Straße', 'STRASSE'],
  ['İŞÇİ ılık', 'isci ilik'],
  ['Łódź', 'lodz'],
  ['Đồng', 'dong'],
  ['مُحَمَّد', 'محمد'],
  ['baker’s', "baker's"],
  ['ＡＢＣ١٢', 'abc12'],
])('%s is searched as %s is', (written, typed) => {
  expect(fold(written)).toBe(fold(typed));
});

test('vowel signs are spelling, not accents', () => {
  expect(fold('काम')).not.toBe(fold('कम'));
});

test('suggestions put the chosen source first, and narrow while typing', () => {
  const recent = [
    { note: 'Café run', source: 'Business' },
    { note: 'Logo job', source: 'Freelance' },
    { note: 'Café run', source: 'Sales' },
  ];
  expect(suggestNotes(recent, 'Freelance', '')).toEqual(['Logo job', 'Café run']);
  expect(suggestNotes(recent, 'Freelance', 'cafe')).toEqual(['Café run']);
  expect(suggestNotes(recent, 'Freelance', 'Café run')).toEqual([]);
});

const split = (text, query) => splitByMatches(text, searchTerms(query, ['USD'], english));

test.each([
  ['Cafe\u0301 Nile', 'cafe', '[Cafe\u0301] Nile'],
  ['😀 Große logo job', 'job grosse', '😀 [Große] logo [job]'],
  ['banana', 'ana', 'b[anana]'],
])('highlighting %j for %j', (text, query, marked) => {
  expect(
    split(text, query)
      .map((run) => (run.matched ? `[${run.text}]` : run.text))
      .join(''),
  ).toBe(marked);
});

test('highlighting never alters the text', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (note, more) => {
      expect(
        split(note + more, more)
          .map((run) => run.text)
          .join(''),
      ).toBe(note + more);
    }),
  );
});
