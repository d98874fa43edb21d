import type { Valuation, ValuationInputs } from '@keelson/core/api/valuation';
import { projectCashFlows, type Assumptions } from '@keelson/core/valuation/discountedCashFlow';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Disclaimer } from '@/components/Disclaimer';
import { CoachButton } from '@/components/HeaderButtons';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { SampleDataBadge } from '@/features/market/components/SampleDataBadge';
import { goBack } from '@/navigation/goBack';
import { openWebPage } from '@/navigation/openWebPage';
import { radii } from '@/theme/tokens';

import { CashFlowProjectionCard } from '../components/CashFlowProjectionCard';
import { ImpliedGrowthNotice } from '../components/ImpliedGrowthNotice';
import { InputsCard } from '../components/InputsCard';
import { LimitationsCard } from '../components/LimitationsCard';
import { BarChartCardSkeleton, GaugeCardSkeleton } from '../components/ValuationSkeletons';
import { WhatIfCard } from '../components/WhatIfCard';
import { useValuation } from '../hooks/useValuation';

type ModelExplorerProps = { valuation: Valuation; defaultInputs: ValuationInputs };

export function ValuationScreen(): ReactElement {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  const valuationQuery = useValuation(symbol);
  const coachButton = <CoachButton question={`Is ${symbol} undervalued?`} />;

  return (
    <Screen
      header={<StackHeader title="How we got this" actions={coachButton} />}
      onRefresh={valuationQuery.refetch}
    >
      <QueryView query={valuationQuery} skeleton={<ValuationSkeleton />}>
        {(valuation) =>
          valuation.inputs ? (
            <ModelExplorer valuation={valuation} defaultInputs={valuation.inputs} />
          ) : (
            <EmptyView
              illustration="chart"
              title={`No estimate for ${valuation.symbol}`}
              message={valuation.reason ?? undefined}
              action={{ label: 'Go back', onPress: goBack, variant: 'secondary' }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ModelExplorer({ valuation, defaultInputs }: ModelExplorerProps): ReactElement {
  const { name, price, sector, filings_url, is_sample } = valuation;
  const [customAssumptions, setCustomAssumptions] = useState<Assumptions | null>(null);
  const inputs = { ...defaultInputs, ...customAssumptions };
  const projection = projectCashFlows(inputs);

  return (
    <>
      <SectionHeading title={`One share of ${name}`} trailing={is_sample && <SampleDataBadge />} />
      <WhatIfCard
        valuePerShare={projection.valuePerShare}
        price={price}
        assumptions={inputs}
        isCustomized={customAssumptions !== null}
        onChange={setCustomAssumptions}
      />
      {price !== null && (
        <ImpliedGrowthNotice
          inputs={inputs}
          price={price}
          onApply={(growth_rate) =>
            setCustomAssumptions({ growth_rate, discount_rate: inputs.discount_rate })
          }
        />
      )}
      <CashFlowProjectionCard inputs={inputs} projection={projection} />
      <InputsCard inputs={defaultInputs} />
      <LimitationsCard sector={sector} />
      {filings_url !== null && (
        <Button
          variant="secondary"
          icon="externalLink"
          label="Read the reports at the SEC"
          onPress={() => openWebPage(filings_url)}
        />
      )}
      <Disclaimer />
    </>
  );
}

function ValuationSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="55%" height={28} />
      <GaugeCardSkeleton />
      <Skeleton height={84} radius={radii.card} />
      <BarChartCardSkeleton />
    </>
  );
}
