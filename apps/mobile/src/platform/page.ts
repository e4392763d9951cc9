/** A phone has no page to name or to close. */
import type { GuardPage, SetPageTitle } from './capabilities';

export const guardPage: GuardPage = () => () => undefined;

export const setPageTitle: SetPageTitle = () => undefined;
