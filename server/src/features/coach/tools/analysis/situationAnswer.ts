import type { Situation } from '@keelson/core/api/situation';
import { formatExactUsd, formatUsd } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import type { Decimal } from '@keelson/core/math/decimal';
import { getAge } from '@keelson/core/planning/accountTypes';
import { listOpenDebts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { DEBT_PHRASES, describeDebtTerms } from '@keelson/core/planning/labels';
import { calculateNetWorth } from '@keelson/core/planning/netWorth';

import { findAskedDetail } from '../planning/wording/askedDetails';
import type { AnalysisAnswer } from './analysisAnswer';

const MAX_NAMED_DEBT_COUNT = 3;

/** Answers questions about the recorded net worth, debts, savings and income. */
export function answerSituation(questionText: string, investor: Investor): AnalysisAnswer {
  const { situation } = investor;
  const { total, holdings, otherInvestments, savings, debts } = calculateNetWorth(investor);
  const netWorth = `Your net worth on record is ${formatUsd(total, 0)}, not counting any home or car.`;
  const age = getAge(investor);
  const [, askedFact] =
    findAskedDetail(questionText, [
      [/\b(?:worth|net)\b/i, netWorth],
      [
        /\b(?:income|salary|earn|make|spend\w*|expenses|month\w*|cash flow|left over|savings rate)\b/i,
        describeCashFlow(situation),
      ],
      [
        /\b(?:debts?|owe|apr|rate|interest|balance|cards?|loans?|mortgage|liabilities)\b/i,
        describeDebts(situation, debts),
      ],
      [
        /\b(?:sav\w+|cash|emergency)\b/i,
        situation.emergency_savings === null
          ? "I don't know your savings yet."
          : `You have ${formatExactUsd(savings)} in emergency savings.`,
      ],
      [
        /\b(?:age|old)\b/i,
        age === null ? "I don't know your age yet." : `You turn ${age} this year.`,
      ],
    ]) ?? [];
  const facts = askedFact
    ? `**${askedFact}**`
    : joinSentences(
        `**${netWorth}**`,
        describeDebts(situation, debts),
        describeCashFlow(situation),
      );
  const rows = Object.entries({
    Holdings: holdings,
    Elsewhere: otherInvestments,
    Savings: savings,
    Debts: debts,
  })
    .filter(([, value]) => value.gt(0))
    .map(([label, value]) => ({ label, value: value.toNumber(), is_flagged: value === debts }));
  return {
    text: joinSentences(facts, 'You can update this in [your situation](/situation).'),
    card: {
      title: 'Your finances',
      metrics: [{ label: 'Net worth', value: total.toNumber(), format: 'usd' }],
      chart: rows.length > 0 ? { kind: 'bars', format: 'usd', rows } : null,
    },
  };
}

function describeDebts(situation: Situation, total: Decimal): string {
  if (situation.debts === null) return "I don't know about your debts yet.";
  const terms = listOpenDebts(situation).map(
    (debt) => `${describeDebtTerms(debt)} on your ${DEBT_PHRASES[debt.type]}`,
  );
  if (terms.length <= 1) return `You owe ${terms[0] ?? 'nothing'}.`;
  return `You owe ${formatExactUsd(total)}, with ${joinList(terms.slice(0, MAX_NAMED_DEBT_COUNT))}.`;
}

function describeCashFlow(situation: Situation): string {
  const flows = Object.entries({
    'bring in': situation.monthly_income,
    spend: situation.monthly_expenses,
    'set aside': situation.monthly_contribution,
  }).flatMap(([verb, amount]) => (amount === null ? [] : `${verb} ${formatExactUsd(amount)}`));
  return flows.length > 0
    ? `Each month you ${joinList(flows)}.`
    : "I don't know your income or spending yet.";
}
