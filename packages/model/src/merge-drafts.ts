/** After a conflict: my draft, with what someone else changed and I did not touch. */
import equal from 'fast-deep-equal';

export interface Merged<Draft> {
  draft: Draft;
  /** Their value, by dotted path, wherever we both changed a field. Mine stays in the draft. */
  clashes: Map<string, unknown>;
}

type Edit = Record<string, unknown> & { id: string };

function isEdit(value: unknown): value is Edit {
  return typeof value === 'object' && value !== null && 'id' in value;
}

function isEditList(value: unknown): value is Edit[] {
  return Array.isArray(value) && value.every(isEdit);
}

export function mergeDrafts<Draft extends object>(
  base: Draft,
  mine: Draft,
  theirs: Draft,
): Merged<Draft>;
export function mergeDrafts(base: object, mine: object, theirs: object): Merged<object> {
  const clashes = new Map<string, unknown>();

  function fields(was: object, ours: object, other: object, path: string): object {
    const merged = Object.entries(ours).map(([name, value]) => [
      name,
      one(Reflect.get(was, name), value, Reflect.get(other, name), path + name),
    ]);
    return Object.fromEntries(merged);
  }

  function rows(was: Edit[], ours: Edit[], other: Edit[], path: string): unknown[] {
    const among = (list: Edit[], { id }: Edit): Edit | undefined =>
      list.find((row) => row.id === id);
    // A row that they deleted goes, unless I changed it: then it is added anew.
    const kept = ours.filter((row) => among(other, row) || !equal(row, among(was, row)));
    const merged = kept.map((row, n) => {
      const their = among(other, row);
      return their
        ? fields(among(was, row) ?? { version: null }, row, their, `${path}.${n}.`)
        : { ...row, version: null };
    });
    return [...merged, ...other.filter((row) => !among(was, row) && !among(ours, row))];
  }

  function one(was: unknown, ours: unknown, other: unknown, path: string): unknown {
    if (equal(was, other) || equal(ours, other)) return ours;
    if (equal(was, ours)) return other;
    if (isEdit(was) && isEdit(ours) && isEdit(other)) return fields(was, ours, other, `${path}.`);
    if (isEditList(was) && isEditList(ours) && isEditList(other))
      return rows(was, ours, other, path);
    clashes.set(path, other);
    return ours;
  }

  return { draft: fields(base, mine, theirs, ''), clashes };
}
