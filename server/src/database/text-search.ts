import { literal, Op, type WhereOptions } from 'sequelize';
import { escapeValue } from './connection.js';

/**
 * Matches rows that contain every word of `searchText`, ignoring case and accents. The table needs a
 * `search_text` column generated with `normalize_search_text()`, and a trigram index on it.
 */
export function buildSearchCondition(searchText = ''): WhereOptions {
  const words = searchText.split(/\s+/).filter(Boolean);
  return {
    [Op.and]: words.map((word) =>
      literal(`search_text LIKE build_search_pattern(${escapeValue(word)})`),
    ),
  };
}
