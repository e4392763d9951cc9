import type { GuardPage, SetPageTitle } from './capabilities';

let guard: { state: unknown; address: string; onBack(): void } | undefined;

window.addEventListener('beforeunload', (event) => guard && event.preventDefault());

// The router cannot refuse the browser's Back, so the step is undone before it hears of it.
window.addEventListener('popstate', (event) => {
  if (!guard || location.href === guard.address) return;
  event.stopImmediatePropagation();
  history.pushState(guard.state, '', guard.address);
  guard.onBack();
});

export const guardPage: GuardPage = (onBack) => {
  guard = { state: history.state, address: location.href, onBack };
  return () => (guard = undefined);
};

export const setPageTitle: SetPageTitle = (title) => {
  document.title = `${title} · Touring Team Organiser`;
};
