# Model-written follow-ups whose route depends on the last answer. `after` lists that answer's
# intents, topics or `intent/topic` routes, or the slug of the lesson that it quoted.
- after: >-
    quote, news, valuation, position, buy_security, sell_security, best_performer, worst_performer
  route: quote/profile
  wordings: >-
    what do they do, what is it, who are they, how big is it, what sector is it in, what is in it,
    what does it hold, what is the fee, how risky is it, is it volatile
- after: >-
    quote, news, valuation, position, buy_security, sell_security, best_performer, worst_performer
  route: valuation/financials
  wordings: >-
    do they make money, are they profitable, how much debt do they have, are they growing, how are
    sales, how is the business doing, how much do they have, how much cash do they generate, what
    are their margins
- after: >-
    quote, news, valuation, position, buy_security, sell_security, best_performer, worst_performer
  route: quote/forecast
  wordings: >-
    will it recover, will it come back, will it keep going up, will it keep falling, where is it
    headed, how low can it go, think it will come back, will it go higher, what will it do next
- after: quote, news, valuation, comparison, buy_security, sell_security
  route: portfolio_analysis/position
  wordings: >-
    do i own any, do i have it, how much do i own, how many shares do i have, am i up on it, how
    much have i lost on it, how much have i made on it, what did i pay for it, do i own either, am i
    down on it, how much of my money is in it, what is my stake worth, how much did that cost me,
    how much have i made, how much have i lost
- after: quote, news, valuation, position
  route: suggestion/buy_security
  wordings: >-
    should i buy it, is it a buy, is now a good time to buy, should i get in, is it right for me, is
    it too late to buy, should i buy the dip, should i buy more
- after: quote, news, valuation, position, best_performer, worst_performer, riskiest_holding
  route: suggestion/sell_security
  wordings: >-
    should i sell, should i get out, should i hold, should i keep it, should i take profits, should
    i cut my losses, what should i do with it, should i be worried
- after: price, move_explanation
  route: quote/price
  wordings: is that normal, is that a big move, is that a lot
- after: comparison
  route: comparison/overview
  wordings: which is better, what is the difference
- after: comparison
  route: suggestion/buy_security
  wordings: >-
    which would you choose, which should i buy, which is better for me, which fits me, what makes
    sense for someone like me, which is better for a beginner, so which one
- after: summary, market_overview/sectors, movers, distance_from_high
  route: market_overview/summary
  wordings: is this normal, is that a big move, is that a lot
- after: summary, market_overview/sectors, movers, distance_from_high, forecast, stress_loss
  route: suggestion/market_fall
  wordings: should i be worried, should i do anything, should i wait
- after: summary, movers
  route: portfolio_analysis/performance
  wordings: how did i do, what about mine, how does that affect me, and my portfolio, what about me
- after: >-
    treasuries, cds-and-money-market-funds, savings-accounts, bonds, mortgages,
    interest-rates-and-the-fed
  route: market_overview/rates
  wordings: >-
    what do they pay now, what is the rate now, what are rates right now, how much do they pay, what
    is the current rate, what is the yield today, where are they now, what are they paying, what are
    they yielding, is it inverted now, what rate can i get
- after: inflation
  route: market_overview/inflation
  wordings: what is it now, how high is it right now, what is the current rate, is it going down
- after: price-to-earnings
  route: valuation/multiples
  wordings: what is theirs
- after: investment-fees
  route: portfolio_analysis/fees
  wordings: >-
    what are mine, how much am i paying, are mine high, how do i find mine, what am i paying, what
    fees am i paying
- after: diversification, concentration-risk
  route: portfolio_analysis/diversification
  wordings: am i, how is mine, what about mine, is mine ok, am i diversified
- after: asset-allocation, bonds, international-investing
  route: portfolio_analysis/allocation
  wordings: what is mine, do i have any, how much do i have
- after: volatility-and-drawdown, beta-and-correlation
  route: portfolio_analysis/volatility
  wordings: what is mine, how is mine
- after: risk-tolerance
  route: portfolio_analysis/risk_profile
  wordings: what is mine, which am i
- after: dividends, dividend-yield, dividend-and-interest-tax
  route: portfolio_analysis/dividends
  wordings: do i get any, how much do i get, what are mine, do mine pay any
- after: emergency-fund
  route: suggestion/emergency_fund
  wordings: >-
    is mine enough, do i have enough, how is mine, is mine big enough, is mine ok, how many months
    do i have
- after: rebalancing
  route: suggestion/rebalance
  wordings: do i need to, should i, do i need to do that
- after: roth-vs-traditional, iras
  route: suggestion/account_type
  wordings: which is better for me, which one should i choose, which fits me
- after: retirement-savings-target, safe-withdrawal-rate, financial-independence
  route: goal_projection/on_track
  wordings: am i close, will i get there, do i have enough, how am i doing, am i behind
- after: >-
    diversification, concentration, portfolio_analysis/sectors, allocation, overlap,
    portfolio_analysis/overview
  route: suggestion/rebalance
  wordings: >-
    how do i fix that, what should i change, what do i do about it, how can i improve it, how would
    you trim it, what would you do, what should i do about that, what should i sell
- after: volatility, drawdown, stress_loss, risk_profile, correlation
  route: suggestion/reduce_risk
  wordings: >-
    how do i lower it, how do i fix that, how do i protect myself, what do i do about it, that is
    too much, what would calm it down, can i make it safer, i couldnt handle that
- after: portfolio_analysis
  route: portfolio_analysis/stress_loss
  wordings: what is the worst that could happen, how much could i lose, what if the market crashes
- after: worst_performer
  route: portfolio_analysis/best_performer
  wordings: and the best, and my best one
- after: best_performer
  route: portfolio_analysis/worst_performer
  wordings: and the worst, and my worst one
- after: portfolio_analysis/performance, total_value
  route: portfolio_analysis/benchmark
  wordings: is that better than the market
- after: invest_amount, next_step, starter_portfolio, fund_choice, target_allocation
  route: suggestion/market_fall
  wordings: what if it drops, what if the market crashes, is now a good time
- after: goal_projection
  route: goal_projection/required_contribution
  wordings: >-
    how do i improve that, how much more do i need to save, what would it take, how do i get there,
    how do i fix that, what would get me to {rate}, how much a month is that, what would help most,
    how much should i be putting in, how do i catch up
- after: goal_projection
  route: goal_projection/assumptions
  wordings: >-
    what about inflation, does that include inflation, what return is that based on, how sure is
    that, how accurate is that, what returns are you using, does that count social security, does
    that include my 401k, what are you assuming, is that in todays money
- after: treasuries, cds-and-money-market-funds, savings-accounts, rates, bonds, risk-and-return
  route: calculation/compound_growth
  wordings: >-
    what would {amount} earn, how much would {amount} make, what would {amount} earn at that rate,
    how much would {amount} earn in {duration}, how much would {amount} make in a year, what if i
    put in {amount}, how much interest on {amount}, {amount} at that rate for {duration}, what would
    i get on {amount}, what would {amount} grow to, what would {payment} grow to at that rate
- after: inflation
  route: calculation/inflation
  wordings: >-
    what will {amount} be worth in {duration}, what will {amount} be worth in {duration} at that
    rate, what does that do to {amount}
- after: dividend
  route: calculation/dividend_income
  wordings: >-
    what would {amount} pay, how much would {amount} earn, what if i put in {amount}, how much for
    {payment}, how much do i need for {payment}, what would {amount} earn at that rate
- after: sell_security
  route: suggestion/sell_security
  wordings: what about taxes, how much tax would i owe
- after: raise_cash
  route: suggestion/raise_cash
  wordings: what about taxes, how much tax would i owe
- after: calculation, valuation, goal_projection, suggestion
  route: continuation/reason
  wordings: >-
    how did you come up with that, how did you get that number, where does that number come from,
    what is that based on, show me the math, walk me through it, how is that calculated, that seems
    off, that cant be right, break it down, how do you figure
- after: calculation
  route: continuation/reason
  wordings: >-
    why so much, why so long, why so high, why so little, why does it take that long, how is it that
    much, how is that possible, why is the interest so much, that seems like a lot, why such a big
    difference, how come it dropped so much, that is crazy, that is a lot, how does it get that big,
    how is it so much
- after: calculation
  route: continuation/detail
  wordings: per month, per year, and monthly, what is that a month, is that before inflation
- after: >-
    quote, news, valuation, position, buy_security, sell_security, best_performer, worst_performer
  route: news/headlines
  wordings: anything going on with them, what is the latest, did something happen, any news
- after: quote, news, position, best_performer, worst_performer
  route: news/move_explanation
  wordings: why is it down so much, why is it up so much, why did it drop, what is driving it
- after: >-
    quote, news, valuation, position, buy_security, sell_security, best_performer, worst_performer
  route: quote/range
  wordings: how far off the peak is it, is that near its high, what was the high, what was the low
- after: quote, news, valuation, position, buy_security, sell_security, comparison
  route: fund_activity/holders
  wordings: >-
    what are the hedge funds doing with it, do any big investors own it, who else owns it, which big
    investors hold it
- after: quote, news, valuation, position, holders
  route: suggestion/buy_security
  wordings: >-
    would you buy it, would {amount} of it be too much, should i put {amount} in it, does it fit my
    portfolio, is it worth buying, is it a good investment, how much of it should i own
- after: dividend
  route: quote/dividend
  wordings: >-
    when is the next one, how often do they pay, how much would i get, when do i get paid, has it
    been growing
- after: comparison
  route: comparison/risk
  wordings: >-
    which one fell harder, which is safer, which held up better in a crash, which is less bumpy
- after: comparison
  route: comparison/cost
  wordings: which costs less, and costs less, what are the fees
- after: summary, market_overview/sectors, movers, distance_from_high, news
  route: market_overview/forecast
  wordings: is this the start of a crash, will it keep falling, will it last, what happens next
- after: rates, interest-rates-and-the-fed
  route: market_overview/forecast
  wordings: are they going to cut soon, will they go down, where are they headed
- after: summary, forecast, market_fall, bull-and-bear-markets, recessions
  route: portfolio_analysis/stress_loss
  wordings: >-
    how bad would it be for me, how would mine hold up, how much would i lose, what would that do to
    my portfolio
- after: >-
    refinancing-and-consolidation, down-payment, time-horizon, emergency-fund, treasuries,
    cds-and-money-market-funds, savings-accounts, mortgages, interest-rates-and-the-fed
  route: market_overview/rates
  wordings: where are they at now, what is the going rate, what do those pay these days
- after: portfolio_analysis
  route: portfolio_analysis/worst_performer
  wordings: >-
    what is dragging it down, which one is hurting me, what is losing money, which did worst, any
    losers
- after: portfolio_analysis
  route: portfolio_analysis/best_performer
  wordings: what is carrying it, which did best, what made the most
- after: portfolio_analysis, sell_security, reduce_risk
  route: portfolio_analysis/riskiest_holding
  wordings: >-
    what else looks risky, what is making it so risky, what is making it so bad, where is the risk
    coming from
- after: portfolio_analysis/sectors, diversification
  route: portfolio_analysis/concentration
  wordings: which stock is the main culprit, which one is the problem, what is the biggest one
- after: portfolio_analysis/dividends
  route: suggestion/income
  wordings: can i get more, how do i increase that, that is not enough
- after: financial-independence, goal_projection
  route: goal_projection/retirement_age
  wordings: >-
    could i pull it off by {age}, when could i stop working, what if i work till {age}, how early
    could i go
- after: >-
    debt_payoff, debt_or_invest, debt-payoff-methods, refinancing-and-consolidation, credit-cards
  route: suggestion/debt_or_invest
  wordings: >-
    should i use my savings instead, should i pay that before investing, which of mine should i pay
    first
- after: quote, news, valuation, position
  route: valuation/intrinsic_value
  wordings: is it cheap, is it overpriced
- after: loan_payment, debt_payoff
  route: continuation/detail
  wordings: >-
    what is the total interest, how much of that is interest, how much interest total, how much do i
    pay in all
- after: iras, roth-vs-traditional, 401k-plans, contribution-limits
  route: calculation/compound_growth
  wordings: >-
    if i max it every year for {duration} what would i have, what would {payment} grow to, what
    would that be in {duration}
- after: index-funds, etfs, simple-portfolios, how-to-start-investing, bond-funds
  route: suggestion/fund_choice
  wordings: which one should i get, which ones do you recommend for me, which should i start with
- after: tax-loss-harvesting, when-to-sell
  route: portfolio_analysis/worst_performer
  wordings: do i have anything at a loss, do i have any losers
- after: bull-and-bear-markets
  route: market_overview/distance_from_high
  wordings: are we in one now, how far down are we
- after: comparison
  route: comparison/income
  wordings: which pays a bigger dividend, which pays more
- after: summary, movers, market_overview/sectors
  route: portfolio_analysis/performance
  wordings: how about my portfolio, how did mine do
- after: gold-and-commodities, cryptocurrency, market-indexes
  route: market_overview/summary
  wordings: what is it at today, how is it doing, what is the price now
- after: treasuries, cds-and-money-market-funds, savings-accounts, emergency-fund
  route: market_overview/rates
  wordings: >-
    what is the interest on those right now, how much interest do they pay, how much interest do
    they give
- after: how-to-start-investing, brokerage-accounts
  route: suggestion/fund_choice
  wordings: what do i buy, what would you buy in my case
- after: diversification, concentration-risk
  route: portfolio_analysis/concentration
  wordings: do i have that problem, does that apply to me, am i too concentrated
- after: apr-and-apy, credit-cards, debt-payoff-methods
  route: calculation/debt_payoff
  wordings: >-
    how much interest am i paying on my card, what is mine costing me, how long will mine take
- after: safe-withdrawal-rate, financial-independence
  route: calculation/safe_withdrawal
  wordings: how much would {amount} give me, how much from {amount}, what is that on {amount}
- after: quote, news, valuation, position
  route: quote/dividend
  wordings: what is its yield, what does it yield, does it pay a dividend
- after: quote
  route: quote/performance
  wordings: over the last {duration}, over the past {duration}
