import * as fc from 'fast-check';
import { checkedEntry, timingRemark } from '@/lib/domain/entries/entry';
import { excerptOf, splitByMatches } from '@/lib/domain/entries/highlight';
import { chipLabels, suggestNotes } from '@/lib/domain/entries/noteSuggestions';
import { searchTerms } from '@/lib/domain/entries/search';
import { fold } from '@/lib/domain/text/fold';
import { createFormat } from '@/lib/domain/text/format';
import { isolated } from '@/lib/domain/text/text';
import { DAY, HOUR } from '@/lib/domain/time/calendar';
import { english, MISSION, START } from '../support/world';

test('a note may hold 200 code points, not counting the space around it', () => {
  const withNote = (note) => checkedEntry({ amountMinor: 1, source: 'Other', occurredAt: START, note });
  expect(withNote(` ${'😀'.repeat(200)}\n`).note).toBe('😀'.repeat(200));
  expect(() => withNote('😀'.repeat(201))).toThrow('The note is too long: 201 of 200 characters.');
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
  ['فاتورة', 'فاتوره'],
  ['مصطفى', 'مصطفي'],
  ['バイト', 'ばいと'],
  ['ﾊﾞｲﾄ', 'ばいと'],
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

test('a note that begins with what is typed is offered before one that only contains it', () => {
  const recent = [
    { note: 'Repair', source: 'Sales' },
    { note: 'Airport run', source: 'Other' },
  ];
  expect(suggestNotes(recent, 'Sales', 'air')).toEqual(['Airport run', 'Repair']);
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

test('a match deep in a note is brought into its row', () => {
  const note =
    'Delivered the cake to the hall\nPaid half in cash at the door\nBalance from the caterer on Friday';
  expect(excerptOf(split(note, 'caterer')).map((run) => run.text)).toEqual([
    '…ance from the ',
    'caterer',
    ' on Friday',
  ]);
});

test('chips for notes that begin alike show where they differ', () => {
  expect(
    chipLabels([
      'Monthly website maintenance for the bakery',
      'Monthly website maintenance for the school',
      'Logo\njob',
    ]),
  ).toEqual(['Monthly… bakery', 'Monthly… school', 'Logo job']);
});

test('a date that is both upcoming and late says Upcoming first, and how far off it is', () => {
  const remark = (occurredAt, now = START) => timingRemark(occurredAt, { ...MISSION, startAt: START }, now);
  expect(remark(START + 358 * DAY)).toBe('Upcoming: it counts in 358 days, after the deadline.');
  expect(remark(START + HOUR)).toBe('Upcoming: it counts later today.');
  expect(remark(START + 11 * DAY, START + 12 * DAY)).toMatch(/^After the deadline/);
});

test('right-to-left amounts, dates and names are isolated, and an override in a name is disarmed', () => {
  const arabic = createFormat('ar-EG');
  for (const text of [arabic.money(1250, 'EGP'), arabic.date(START), arabic.time(START), isolated('رسوم')])
    expect(text).toMatch(/^\u2068[^\u2068]*\u2069$/);
  expect([isolated('School fees\u202e'), isolated('a\u2069\u202eb')]).toEqual(['School fees', 'ab']);
});
