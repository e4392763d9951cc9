import { createSampleTour } from '@tto/model/api/tours';
import type { Api } from '../../http/api';
import { foundTour } from '../tours';
import { addExtras } from './extras';
import { fillSample } from './fill';
import { SAMPLE_NAME } from './story';

export function sampleTourRoutes(api: Api): void {
  const { context } = api;
  api.handle(createSampleTour, ({ caller, body: { id } }) =>
    foundTour(context, caller.userId, { id, name: SAMPLE_NAME, sample: true }, (draft, me) => {
      fillSample(draft, me, context.now());
      return addExtras(draft, me, context.files);
    }),
  );
}
