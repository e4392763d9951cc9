import type { HandlersOf } from '../../sync/run-command';

export const documentHandlers: HandlersOf<'document'> = {
  'document.save': ({ draft }, { id, version, ...fields }) =>
    draft.update(draft.existing('document', { id, version }), fields),
  'document.delete': ({ draft }, seen) => draft.delete(draft.existing('document', seen)),
};
