- after: risk-tolerance
  questions:
    How do I work out my risk tolerance?: how do i know mine
    Should I take more risk because I'm young?: i am young
    When should I change my risk level?: can i change it
- after: time-horizon
  questions:
    Where should I keep money I need within three years?: >-
      where should i keep it, should it be in stocks
- after: diversification, concentration-risk
  questions:
    Why does diversification matter?: >-
      why does it matter, why is that bad, but it has done so well, doesnt it lower my returns, why
      is that a problem
    How many stocks do I need to be diversified?: how many do i need
    How do I diversify with little money?: how do i do it, what is the easiest way
    Is an S&P 500 fund diversified enough?: is one fund enough
    Does diversification protect me in a crash?: does it help in a crash
    Can I be too diversified?: can you overdo it
    How much should I put in one stock?: how much is too much, what is the limit
    How much in one sector is too much?: what is a normal amount for a sector
    How do I reduce a position that has grown too big?: >-
      can i just stop buying it instead, how do i trim without a big tax bill
- after: diversification
  questions:
    How do I diversify with little money?: i dont have much money though
- after: asset-allocation
  questions:
    How should I split my money between stocks and bonds?: how do i choose, does it change with age
    Does the 110 minus your age rule work?: is there a rule of thumb
    How often should I rebalance?: how often should i change it
    How often should I check my investments?: how often should i check it
    Is it okay to hold 100% stocks?: why not all stocks
    What mix should I have in retirement?: should i still own stocks when retired
    How much of my portfolio should be cash?: how much cash
    How much should I hold in international stocks?: why so much international
    How much gold should I own?: i keep seeing ads for putting my ira in coins
- after: simple-portfolios
  questions:
    Should I use a target-date fund or build my own mix?: which is better, what is the downside
    Which target-date year should I pick?: which year do i choose
    Is it okay to own just one fund?: >-
      is one enough, what do they cost, do those have high fees, can i just leave it
    What happens when a target-date fund reaches its year?: >-
      what happens when it reaches the date, are they safe
    How should I split my money between stocks and bonds?: what percentages, how do i split it
    How does a target-date fund work?: does it adjust by itself
- after: international-investing
  questions:
    Do I need international stocks?: do i need them, is it worth it, havent they done terribly
    How much should I hold in international stocks?: how much should i own
    How do I buy foreign stocks?: how do i buy them, which fund
- after: rebalancing
  questions:
    What is rebalancing?: why does it matter, what if i dont, why bother, why sell my winners
    How often should I rebalance?: >-
      how often, how often should i do that, when should i do it, is once a year enough, how often
      should i check
    How do I rebalance my portfolio?: how do i do it
    Can I rebalance without paying tax?: >-
      will i owe tax, is it taxed, what about in an ira, can i do it without selling, wont that cost
      me in taxes, will that trigger taxes
    Does rebalancing improve returns?: is it worth it
- after: volatility-and-drawdown
  questions:
    What counts as high volatility?: what is normal, what is too high, is that high, is that a lot
- after: beta-and-correlation
  questions:
    What does beta mean?: is higher worse, what is a good one, so is higher worse
    Is a low-beta stock safe?: is low safer, what if it is negative
- after: market-timing
  questions:
    Can anyone time the market?: does it work, why not
    Does buying the dip work?: what about buying the dip
    How does dollar-cost averaging work?: what should i do instead
    Is now a good time to invest?: so when should i buy
    Should I invest when the market is at an all-time high?: but it is at a record
    What happens if I miss the market's best days?: what if i sell and buy back lower
- after: investor-psychology
  questions:
    How do I stop myself from panic selling?: i cant sleep, what if it keeps falling
    How often should I check my investments?: i look at it every day
- after: when-to-sell, capital-gains-tax, cost-basis
  questions:
    How much tax do I pay when I sell a stock?: >-
      what about taxes, how much tax would i owe, is it on the whole amount or just the profit, does
      my state tax it too
    How do short-term and long-term gains differ?: >-
      what if i wait a year, what if i hold longer, how long do i have to hold, what if it is under
      a year, what if i wait 2 years, what if i held it for 2 years, i have had it 11 months, i
      bought it last spring
    What are the long-term capital gains rates this year?: what are the rates, what rate would i pay
    Do I owe tax if I reinvest the money?: >-
      what if i reinvest it, even if i dont withdraw it, what if i put the money straight into
      another stock
    How can I reduce capital gains tax?: >-
      how do i lower that, can i avoid it, how do i avoid the tax, how do i pay less tax, how can i
      cut the tax, any tricks to shrink it, i dont want a big tax bill
    Do I pay capital gains tax when I sell my home?: what about my house
    Are gains taxed inside an IRA or 401(k)?: even in an ira, what about in a roth, and in a 401k
    How do realized and unrealized gains differ?: what if i dont sell
    Which shares are sold first?: which shares do i sell
    How much of my investment losses can I deduct?: >-
      what if it is a loss, what if i lost money, can i write it off, can i deduct the loss, what if
      i sell at a loss
    What is a wash sale?: can i buy it back
    Can a gain push me into a higher tax bracket?: does it bump my bracket
    Should I sell a stock that is losing money?: should i wait to break even, what if it is down
    Should I take profits after a big gain?: what if it keeps going up, should i sell half
