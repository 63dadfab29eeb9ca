import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import { widgetPayload } from '@/lib/domain/pace/widgetTimeline';
import { DAY } from '@/lib/domain/time/calendar';
import { booksOf, english, MISSION, START } from '../support/world';

registerDynamicLanguage({ swift });

const FILES = ['targets/widget', 'modules/no-cloud-backup/ios']
  .flatMap((folder) => readdirSync(folder).map((name) => `${folder}/${name}`))
  .filter((file) => file.endsWith('.swift'));

const ofKind = (node, kind) => node.findAll({ rule: { kind } });

// The parser marks stray text as ERROR, and fills in a missing token with an empty node.
const faults = (node) =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [`line ${node.range().start.line + 1}`]
    : node.children().flatMap(faults);

test.each(FILES)('%s has no syntax error', (file) => {
  const source = readFileSync(file, 'utf8');
  expect(faults(parse('swift', source).root())).toEqual([]);
  expect(faults(parse('swift', source.replace(/\}\s*$/, '')).root())).not.toEqual([]);
});

test('the widget decodes exactly the fields, types and key that the app writes', () => {
  const source = readFileSync('targets/widget/Payload.swift', 'utf8');
  const declared = Object.fromEntries(
    ofKind(parse('swift', source).root(), 'class_declaration').map((struct) => [
      struct.field('name').text(),
      Object.fromEntries(
        ofKind(struct, 'property_declaration').map((field) =>
          /^let (\w+): (.+)$/.exec(field.text()).slice(1),
        ),
      ),
    ]),
  );

  const books = booksOf({
    mission: { ...MISSION, startAt: START, deadlineAt: START + 30 * DAY },
    entries: [[START, 500]],
  });
  const payload = JSON.parse(JSON.stringify(widgetPayload(books, START, english)));
  function swiftType(values) {
    const value = values.find((candidate) => candidate !== null);
    const type = Array.isArray(value)
      ? '[Frame]'
      : { number: 'Double', string: 'String', object: 'Snapshot' }[typeof value];
    return values.includes(null) ? `${type}?` : type;
  }
  const shapeOf = (records) =>
    Object.fromEntries(
      Object.keys(records[0]).map((key) => [key, swiftType(records.map((record) => record[key]))]),
    );

  expect(declared).toEqual({
    Payload: shapeOf([payload]),
    Snapshot: shapeOf([payload.snapshot]),
    Frame: shapeOf(payload.timeline),
  });
  expect(readFileSync('lib/device/widget.ios.ts', 'utf8')).toContain(
    `'${/forKey: "(\w+)"/.exec(source)[1]}'`,
  );
});
