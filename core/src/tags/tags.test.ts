import { STANDARD_TAGS, datesTagged, knownTags, matchTag, tagNameSchema, withTag } from './tags';

test('a typed name is tidied, and means the tag that is already there', () => {
  expect(tagNameSchema.parse('  night \n shift ')).toBe('night shift');
  expect(matchTag(tagNameSchema.parse(' sick'), STANDARD_TAGS)).toBe('Sick');
  expect(tagNameSchema.safeParse('  ').success).toBe(false);
  expect(tagNameSchema.safeParse('x'.repeat(25)).error.issues[0].message).toBe('Use at most 24 characters.');
});

test('a tag is on a date at most once, and a date without tags has no entry', () => {
  const once = withTag(new Map(), '2026-05-12', 'Sauna', true);
  const twice = withTag(once, '2026-05-12', 'Sauna', true);
  expect(twice).toEqual(once);
  expect(knownTags(twice)).toEqual([...STANDARD_TAGS, 'Sauna']);
  expect(datesTagged(twice, 'Sauna')).toEqual(new Set(['2026-05-12']));
  expect(withTag(twice, '2026-05-12', 'Sauna', false).size).toBe(0);
});
