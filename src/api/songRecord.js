import * as v from 'valibot';
import { titleText } from '../utils/search/searchText';
import * as field from './fields';

export const publishedSong = v.object({
  id: field.text,
  title: field.text,
  reading: field.minor(field.text),
  unitId: field.minor(field.text),
  talentIds: field.idList,
  releaseDate: field.minor(field.date),
  shopUrl: field.minor(field.text),
  streamLinkUrl: field.minor(field.text),
});

/** Search text can grow with the square of a title's length. */
const SEARCHED_LENGTH = 200;

export const songSchema = v.pipe(
  publishedSong,
  v.transform((song) => ({
    ...song,
    searchText: titleText(
      song.title.slice(0, SEARCHED_LENGTH),
      song.reading?.slice(0, SEARCHED_LENGTH),
    ),
  })),
);
