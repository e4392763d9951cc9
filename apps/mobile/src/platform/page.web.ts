import type { GuardUnload, SetPageTitle } from './capabilities';

export const guardUnload: GuardUnload = () => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

export const setPageTitle: SetPageTitle = (title) => {
  document.title = `${title} · Touring Team Organiser`;
};
