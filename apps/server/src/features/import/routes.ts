import { readDates } from '@tto/formats/dates/read-dates';
import { previewImport } from '@tto/model/api/imports';
import type { Api } from '../../http/api';
import { loadGazetteer } from '../places/gazetteer';
import { planImport } from './plan';

export function importRoutes(api: Api): void {
  api.handle(previewImport, async ({ caller, params, body }) => {
    const { rows } = await api.context.tours.readAsAdmin(params.id, caller.userId);
    const reading = readDates(
      Buffer.from(body.base64, 'base64'),
      await loadGazetteer(),
      body.answers,
    );
    return planImport(rows, reading);
  });
}
