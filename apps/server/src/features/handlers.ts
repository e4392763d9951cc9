import type { Handlers } from '../sync/run-command';
import { contactHandlers } from './contacts';
import { dateHandlers } from './dates';
import { documentHandlers } from './documents/handlers';
import { invitationHandlers } from './invitations';
import { lodgingHandlers } from './lodging';
import { noticeHandlers } from './notices';
import { teamHandlers } from './team/people';
import { tourHandlers } from './tours';

/** The compiler refuses a command of the model that has no handler here. */
export const handlers: Handlers = {
  ...tourHandlers,
  ...teamHandlers,
  ...dateHandlers,
  ...lodgingHandlers,
  ...contactHandlers,
  ...documentHandlers,
  ...invitationHandlers,
  ...noticeHandlers,
};
