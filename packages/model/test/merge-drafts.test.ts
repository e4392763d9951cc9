import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeDrafts } from '../src/merge-drafts';

test('no edit is lost: mine stays, and theirs is taken or shown', () => {
  const values = fc.record({ title: fc.nat(2), start: fc.nat(2) }, { noNullPrototype: true });
  fc.assert(
    fc.property(values, values, values, (base, mine, theirs) => {
      const item = (version, fields) => ({ item: { id: 'a', version, ...fields } });
      const { draft, clashes } = mergeDrafts(item(1, base), item(1, mine), item(2, theirs));
      expect(draft.item.version).toBe(2);
      for (const name of ['title', 'start']) {
        expect(draft.item[name]).toBe(mine[name] === base[name] ? theirs[name] : mine[name]);
        const allDiffer = new Set([base[name], mine[name], theirs[name]]).size === 3;
        expect(clashes.get(`item.${name}`)).toBe(allDiffer ? theirs[name] : undefined);
      }
    }),
    { seed: 6 },
  );
});

test('rooms merge one by one', () => {
  const room = (id, version, number) => ({ id, version, number });
  const base = { rooms: [room('a', 1, ''), room('b', 1, ''), room('c', 1, ''), room('d', 1, '')] };
  const mine = {
    rooms: [room('a', 1, '101'), room('b', 1, ''), room('c', 1, '103'), room('e', null, '105')],
  };
  const theirs = { rooms: [room('a', 2, '201'), room('d', 1, ''), room('f', 2, '206')] };
  expect(mergeDrafts(base, mine, theirs)).toEqual({
    draft: {
      rooms: [
        room('a', 2, '101'),
        room('c', null, '103'),
        room('e', null, '105'),
        room('f', 2, '206'),
      ],
    },
    clashes: new Map([['rooms.0.number', '201']]),
  });
});
