import type { HandlersOf } from '../sync/run-command';

export const contactHandlers: HandlersOf<'contact'> = {
  'contact.save': ({ draft }, contact) => draft.save('contact', contact),
  'contact.delete': ({ draft }, seen) => draft.delete(draft.existing('contact', seen)),
};
