import {
  createArticleResult,
  createStoryResult,
  type searchRoutes,
} from '@halqa/contract';
import {findPublicArticles} from '../articles/reading';
import type {Handlers} from '../http/handlers';
import {createCursor, loadPage} from '../http/pagination';
import type {Context} from '../runtime/context';
import {findApprovedStories} from '../stories/reading';
import {findMatches, type Match} from './findMatches';

async function loadResults(context: Context, matches: Match[]) {
  const getIds = (type: Match['type']) =>
    matches.filter(match => match.type === type).map(match => match.id);
  const [articles, stories] = await Promise.all([
    findPublicArticles(context, getIds('article')),
    findApprovedStories(context, getIds('story')),
  ]);
  const resultsByType = {
    article: articles.map(createArticleResult),
    story: stories.map(createStoryResult),
  };
  return matches.flatMap(
    ({type, id}) => resultsByType[type].find(result => result.id === id) ?? [],
  );
}

export function createSearchHandlers(
  context: Context,
): Handlers<typeof searchRoutes> {
  return {
    async search({query}) {
      const {items: matches, nextCursor} = await loadPage(query, {
        loadRows: window => findMatches(context, query.q, window),
        getCursor: match => createCursor(new Date(match.publishedAt), match.id),
        toItem: match => match,
      });
      // The script of the words decides the language, so there is no fallback.
      return {
        items: await loadResults(context, matches),
        nextCursor,
        fallback: false,
      };
    },
  };
}
