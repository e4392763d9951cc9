import type { OnWheel } from './capabilities';

/** A phone has no wheel. */
export const onWheel: OnWheel = () => () => undefined;
