DROP VIEW "public"."shared_holdings";--> statement-breakpoint
CREATE VIEW "public"."shared_portfolios" WITH (security_barrier = true) AS (
  select id, handle, visibility, follow_status, is_self, can_view, follower_count, figures.*
  from investor_directory
  cross join lateral (
    with holding as materialized (
      select symbol, quantity, avg_cost, currency, split_adjusted_through, price, trading_date,
        case when currency <> 'USD' then (
          select (value_json::json #>> '{}')::numeric from market_documents
          where kind = 'usd_rate' and key = currency
        ) end as usd_rate,
        (select value_json::json from market_documents
          where kind = 'splits' and value_json <> '[]' and key = symbol) as splits
      from holdings
      left join lateral (
        select price, trading_date from quotes where quotes.symbol = holdings.symbol limit 1
      ) quote on true
      where investor_directory.can_view and holdings.portfolio_id = investor_directory.portfolio_id
    ), lot as materialized (
      select symbol, price, currency, usd_rate, splits,
        quantity * price * case when splits is null then 1 else (
          select exp(sum(ln(split_to / split_from) * (
            (execution_date <= trading_date)::integer
            - (execution_date <= split_adjusted_through)::integer
          )))::numeric
          from json_to_recordset(splits)
            as split (execution_date date, split_from float, split_to float)
        ) end as value,
        quantity * nullif(avg_cost, 0)
          * case when currency = 'USD' then 1 else nullif(usd_rate, 0) end as cost
      from holding
    ), rounded as (
      select symbol,
        round(100 * value / coalesce(nullif((select sum(value) from lot), 0), 1), 1) as weight_pct,
        round(100 * (value - cost) / cost) as gain_pct,
        price, currency, usd_rate, coalesce(json_array_length(splits), 0) as split_count
      from lot
      order by weight_pct desc nulls last, symbol
    )
    select
      (select round(100 * sum(value - cost) / sum(cost)) from lot where price is not null)
        as total_gain_pct,
      (select coalesce(json_agg(rounded), '[]') from rounded) as holdings
  ) figures
);--> statement-breakpoint
REVOKE INSERT, UPDATE, DELETE ON shared_portfolios FROM keelson_app;
