import * as v from 'valibot';
import * as field from './fields';

export const songSchema = v.object({
  id: field.text,
  title: field.text,
  reading: field.minor(field.text),
  unitId: field.minor(field.text),
  talentIds: field.idList,
  releaseDate: field.minor(field.date),
  shopUrl: field.minor(field.text),
  streamLinkUrl: field.minor(field.text),
});
