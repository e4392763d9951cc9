import type { OnWheel } from './capabilities';

export const onWheel: OnWheel = (view, listener) => {
  if (!(view instanceof HTMLElement)) return () => undefined;
  // The view handles its own pinches, which would otherwise zoom the page.
  view.style.touchAction = 'none';
  const turn = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top, width, height } = view.getBoundingClientRect();
    listener(-event.deltaY / (event.ctrlKey ? 60 : 250), {
      x: event.clientX - left - width / 2,
      y: event.clientY - top - height / 2,
    });
  };
  view.addEventListener('wheel', turn, { passive: false });
  return () => view.removeEventListener('wheel', turn);
};
