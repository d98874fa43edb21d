import type { RoutedQuestion } from '../../understanding/question';
import { requestPortfolioAccess } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { answerForIndex, isAboutOneIndex } from './answerMarketOverview';
import { describeHeadlines } from './describeHeadlines';
import { describeMarket } from './describeMarket';
import { describeSplits, SPLIT_PATTERN } from './describeSplits';
import { explainMove } from './explainMove';
import { MARKET_QUESTIONS } from './followUps';
import { loadMarketRequest, reportMissingSubject } from './marketRequest';
import { answerEachSubject } from './marketResult';

const OWN_HOLDINGS_PATTERN =
  /\bmy (stocks|holdings|portfolio|shares|investments|companies)\b|\bi (own|hold)\b/i;
const LARGEST_HOLDING_COUNT = 4;

export async function answerNews(
  question: RoutedQuestion<'news'>,
  context: ToolContext,
): Promise<ToolResult> {
  const isAboutHoldings = question.symbols.length === 0 && OWN_HOLDINGS_PATTERN.test(question.text);
  if (isAboutHoldings && !context.investor) {
    const offer = 'Turn it on for headlines on your largest holdings, or name a company.';
    return requestPortfolioAccess(question, offer, [
      MARKET_QUESTIONS.summary,
      MARKET_QUESTIONS.movers,
    ]);
  }
  const holdings = isAboutHoldings
    ? context.investor?.portfolio.holdings.slice(0, LARGEST_HOLDING_COUNT)
    : undefined;
  const request = await loadMarketRequest(
    { ...question, symbols: holdings?.map(({ symbol }) => symbol) ?? question.symbols },
    context,
  );
  const asksCause = question.topic === 'move_explanation';

  if (isAboutOneIndex(request) && question.unknownSymbols.length === 0) {
    return answerForIndex(
      request,
      asksCause ? describeMarket : (_request, index) => describeHeadlines(request, [index], true),
    );
  }
  const [subject, ...otherSubjects] = request.subjects;
  if (!subject) return reportMissingSubject(request);
  if (!asksCause && SPLIT_PATTERN.test(question.text))
    return answerEachSubject(request, describeSplits);
  return asksCause
    ? answerEachSubject(request, explainMove)
    : describeHeadlines(request, [subject, ...otherSubjects], false);
}
