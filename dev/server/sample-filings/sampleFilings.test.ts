import { POSITION_CHANGES } from '@keelson/core/api/funds';
import { VALUATION_LABELS } from '@keelson/core/api/valuation';
import { buildPositions } from '@keelson/core/funds/positionChanges';
import { estimateIntrinsicValue } from '@keelson/core/valuation/intrinsicValue';
import { compareWithPrice } from '@keelson/core/valuation/marginOfSafety';
import { describe, expect, test } from 'vitest';

import { createFakeClock } from '../../../test/fakes/fakeClock';
import { getClose } from '../sample-market/priceModel';
import { SAMPLE_INSTRUMENTS } from '../sample-market/sampleInstruments';
import { createSampleFilings } from './sampleFilings';

const BERKSHIRE_CIK = '1067983';
const STOCKS = [...SAMPLE_INSTRUMENTS.values()].filter(({ profile }) => profile.type === 'stock');

describe.each(['2026-02-01', '2027-01-08', '2033-08-20'])('on %s', (date) => {
  const filings = createSampleFilings(createFakeClock(`${date}T16:00:00Z`));

  test('the sample stocks cover every label', async () => {
    const labels = new Set();
    for (const { profile, priceModel } of STOCKS) {
      const { intrinsic_value } = estimateIntrinsicValue(
        profile,
        await filings.fetchFundamentals(profile.cik),
        [],
      );
      labels.add(
        intrinsic_value
          ? compareWithPrice(intrinsic_value, getClose(priceModel, date)).label
          : 'not_computable',
      );
    }

    expect(labels).toEqual(new Set(VALUATION_LABELS));
  });

  test("the largest fund's latest quarter has every kind of change", async () => {
    const references = await filings.listHoldingsFilings(BERKSHIRE_CIK, 2);
    const [previous, latest] = await Promise.all(
      references.map((reference) => filings.fetchHoldingsFiling(BERKSHIRE_CIK, reference)),
    );
    const removeSymbols = ({ holdings }) =>
      holdings.map((holding) => ({ ...holding, symbol: null }));

    const positions = buildPositions(removeSymbols(latest), removeSymbols(previous), new Map());

    expect(new Set(positions.map(({ change }) => change))).toEqual(new Set(POSITION_CHANGES));
  });
});
