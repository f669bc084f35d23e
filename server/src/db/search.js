import { searchWords } from '@zonebook/domain/search';
import { and, like } from 'drizzle-orm';

const escapeWildcards = word => word.replace(/[\\%_]/g, '\\$&');

/** Matches rows whose folded column holds every word of the search. */
export const holdsWords = (column, search) =>
  and(
    ...searchWords(search).map(word =>
      like(column, `%${escapeWildcards(word)}%`),
    ),
  );
