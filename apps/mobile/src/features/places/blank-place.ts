import type { Fields } from '@tto/model/rows';

export const BLANK_PLACE: Fields<'place'> = {
  name: '',
  address: '',
  city: '',
  country: null,
  timeZone: null,
  lat: null,
  lng: null,
  precision: null,
  accessInfo: '',
  phone: '',
};
