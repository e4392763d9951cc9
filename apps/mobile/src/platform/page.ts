/** A phone has no page to name or to close. */
import type { GuardUnload, SetPageTitle } from './capabilities';

export const guardUnload: GuardUnload = () => () => undefined;

export const setPageTitle: SetPageTitle = () => undefined;
