import type { Instrument } from '@keelson/core/api/market';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatDecimal } from '@keelson/core/formatting/numbers';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { ETF_CATEGORIES } from '@keelson/core/market/etfCategories';
import { ETF_CATALOG_DATE } from '@keelson/core/market/etfRows';
import { getExchangeName, INSTRUMENT_TYPE_LABELS } from '@keelson/core/market/instrumentNames';
import { SECTOR_LABELS } from '@keelson/core/market/sectors';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FactList, type Fact } from '@/components/FactList';
import { Text } from '@/components/Text';

type AboutCardProps = { instrument: Instrument };

const MAX_UNCOLLAPSED_LENGTH = 260;
const COLLAPSED_LINE_COUNT = 4;

export function AboutCard({ instrument }: AboutCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const description = getDescription(instrument);
  const isCollapsed = !isExpanded && description.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Card title="About">
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{description}</Text>
      {isCollapsed && (
        <Button variant="text" size="small" label="Read more" onPress={() => setIsExpanded(true)} />
      )}
      <Divider />
      <FactList facts={listFacts(instrument)} />
    </Card>
  );
}

function getDescription({ symbol, name, type, description }: Instrument): string {
  const etf = findCatalogEtf(symbol);
  if (description) return description;
  if (etf)
    return `${name} is a fund that you can buy and sell like a stock. It holds ${ETF_CATEGORIES[etf.category].label}.`;
  return type === 'etf'
    ? `We have no details on what ${name} holds or charges. Check with its issuer before you buy.`
    : `We have no description of ${name} yet.`;
}

function listFacts({
  symbol,
  name,
  type,
  sector,
  exchange,
  employee_count,
  list_date,
}: Instrument): Fact[] {
  const etf = findCatalogEtf(symbol);
  return Object.entries({
    'Full name': type === 'stock' ? name : null,
    Type: INSTRUMENT_TYPE_LABELS[type],
    Sector: sector && SECTOR_LABELS[sector],
    'Run by': etf?.issuer ?? null,
    'Trades on': getExchangeName(exchange),
    Employees: employee_count ? formatDecimal(employee_count) : null,
    'Listed since': list_date?.slice(0, 4) ?? null,
    'Fee as of': etf ? formatCalendarDate(ETF_CATALOG_DATE, 'monthYear') : null,
  }).flatMap(([label, value]) => (value === null ? [] : [{ label, value }]));
}
