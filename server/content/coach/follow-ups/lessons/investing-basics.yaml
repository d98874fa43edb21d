- after: how-to-start-investing
  questions:
    How much money do I need to start investing?: >-
      how much do i need, is there a minimum, can i start small, do i need a lot to begin, is 50 a
      month even worth it, i dont have much
    What should a beginner invest in?: >-
      what should i buy, what do i buy first, what is the simplest thing, should i pick stocks
    Is it too late for me to start investing?: is it too late, am i too old
    Is investing just gambling?: is it safe, what if i lose it all, i am scared of losing it
    How can I learn about investing?: any books, where can i learn more
    What should I do after my first investment?: >-
      then what, what do i do after that, do i just leave it, how do i automate it
    How do I choose a broker?: >-
      which app, which broker, where do i do that, which app do you recommend, is robinhood or
      fidelity better
    How do I open a brokerage account?: how do i open an account
    Which accounts should I fund first?: which account, what kind of account do i need
    How often should I check my investments?: how often should i check it
    How do I start investing?: what is the first step, walk me through it, what is the boring way
    What happens if my broker goes bankrupt?: is my money protected there
- after: risk-and-return
  questions:
    What return can I expect from stocks?: >-
      is that after inflation, what is realistic, what is the average, will it keep doing that, does
      that include dividends
    Is there a safe investment with high returns?: is there anything safer that pays more
    How much could I lose in stocks?: >-
      how much could i lose, what is the worst case, what was the worst year, could it go to zero
    Do stocks always go up in the long run?: >-
      is that guaranteed, is that every year, has it ever lost over 20 years, so i cant lose if i
      wait
    What is the safest place for my money?: what is safest
- after: stocks
  questions:
    How do you make money from stocks?: >-
      how do i make money from them, do they pay me, when do i actually get money
    How much could I lose in stocks?: >-
      can i lose it all, are they safe, can i lose money, how risky are they
    Can I lose more than I put into a stock?: can i lose more than i put in, can i owe money
    What return can I expect from stocks?: >-
      how much can i make, what do they return, which makes more money
    How do I research a stock?: how do i choose one, how do i know which to buy
    How many stocks do I need to be diversified?: how many should i own
    Who decides a stock's price?: why do they go up and down, who sets the price
    How much tax do I pay when I sell a stock?: how are they taxed, do i pay taxes every year on it
    What happens to my stock if the company goes bankrupt?: what if the company fails
    When should I sell a stock?: when do i sell
    What do I own when I buy a stock?: do i get a say in the company, so i own part of it
    Should I buy individual stocks or funds?: is it better to just get a fund
- after: >-
    stocks, index-funds, mutual-funds, simple-portfolios, asset-allocation, financial-priorities,
    researching-a-stock, why-prices-move, brokerage-accounts, how-to-start-investing,
    intrinsic-value, dividends, rebalancing
  questions:
    How do I place my first order?: >-
      how do i buy it, where do i buy them, how do i actually place the order
- after: stocks, etfs, index-funds, mutual-funds, simple-portfolios, brokerage-accounts
  questions:
    How much money do I need to start investing?: >-
      how much do i need, is there a minimum, how much do i need to start
    How long should I plan to hold stocks?: how long should i hold
    When can I withdraw money after selling?: >-
      can i sell anytime, can i take my money out, how do i get my money out
    Which accounts should I fund first?: which account should i use
- after: brokerage-accounts
  questions:
    How do I open a brokerage account?: >-
      how do i open one, what do i need, how long does it take, what is needed to sign up, do they
      check my credit, why do they want my ssn
    How do I choose a broker?: >-
      which one is best, how do i choose, which broker, which app, does it cost anything, any fees,
      does it cost money to have one, which do you recommend, is robinhood ok
    How do fractional shares work?: >-
      what if i cant afford a whole share, can i buy just a few dollars of a stock, what if a share
      costs too much, can i buy like 10 dollars of a stock
    How is a brokerage account different from an IRA?: is it taxed, is there a limit
    How do I move my investments to another broker?: can i switch later
    How do commission-free brokers make money?: how do they make money, what is the catch
    What happens if my broker goes bankrupt?: >-
      is it safe, is it insured, what if they fail, what happens to my stuff if they shut down, is
      my money protected there
    When can I withdraw money after selling?: >-
      how fast can i get cash back out, is there a penalty for withdrawing
    Should I choose a cash or margin account?: it asks cash or margin
    Should I use a market order or a limit order?: market or limit
- after: market-indexes
  questions:
    What is the difference between the S&P 500, the Dow and the Nasdaq?: >-
      what is the difference, which one matters, what is in it, which one should i watch
    Can I invest in an index?: can i buy it, how do i invest in it, how do i get some
    How is an index calculated?: how is it calculated
    How does a company get into the S&P 500?: who picks the companies
    What return can I expect from stocks?: >-
      what does it return on average, how much does it usually go up
    What do index points mean?: is 300 points a lot
    What happens to stocks in a recession?: what usually happens to stocks
- after: mutual-funds
  questions:
    How does a mutual fund make me money?: >-
      how do i make money from them, are they safe, can i lose money
    How do I choose a mutual fund?: how do i choose one
    Should I buy an ETF or a mutual fund?: which is better
    When does my mutual fund order go through?: can i sell whenever
    Is active or passive investing better?: >-
      who picks what is in it, are the managers any good, who picks whats in it
- after: index-funds, etfs, mutual-funds
  questions:
    What is a good expense ratio?: what do they cost, any fees, what is a good fee
    How are ETFs taxed?: how are they taxed, what about taxes
    What return can I expect from stocks?: how much can i make, what do they return
    How do I diversify with little money?: how many should i own
- after: index-funds
  questions:
    Why are index funds so widely recommended?: >-
      why are they so popular, are they a good idea, what is the benefit, are they good for
      beginners, why does everyone like them so much, why not pick stocks myself, isnt average
      boring
    Can I lose money in an index fund?: >-
      are they safe, can i lose money, what is the catch, what if the market crashes, what is the
      worst that can happen, could it go to zero, sounds too good, what if the market crashes right
      after i buy, so whats the worst that can happen
    How do I pick an index fund?: >-
      how do i choose one, which one is best, does the brand matter, vanguard or fidelity, name one
    Is one S&P 500 fund enough?: >-
      is one enough, can i just buy that and nothing else, do i need anything else
    Do index funds pay dividends?: do they pay dividends, do i get paid anything while i hold it
    Should I buy individual stocks or funds?: how is that different from buying stocks
    Should I choose an S&P 500 or a total market fund?: s&p or total market
- after: index-funds, etfs, how-to-start-investing, stocks
  questions:
    Is it better to invest weekly or monthly?: how often should i add money
    Does buying the dip work?: should i wait for a dip first
    Is now a good time to invest?: is now a good time, when should i buy
    How long should I plan to hold stocks?: how long would i need to leave it
- after: etfs
  questions:
    How do I choose an ETF?: >-
      how do i choose one, which one is best, there are so many, what should i look for
    Do ETFs pay dividends?: do they pay dividends
    Are ETFs safe?: are they safe, can i lose money, what is the catch
    What happens if an ETF closes?: what if it closes, what if the company fails
    How do I buy an ETF?: how do i buy one, where do i buy them
    What is the difference between an ETF and a mutual fund?: >-
      how is that different from a mutual fund
    What should a beginner invest in?: are they good for beginners
    How is an ETF different from a stock?: why not just buy stocks
    What sets an ETF's price?: why does the price move
- after: etf-vs-mutual-fund
  questions:
    Should I buy an ETF or a mutual fund?: which is better, which should i choose, does it matter
    Why are ETFs more tax-efficient?: what about taxes, which is better for taxes
    Is an ETF or a mutual fund better in an IRA or 401(k)?: >-
      what about in an ira, and in a 401k, in a roth
    Are ETFs cheaper than mutual funds?: which is cheaper, what about fees
    Should I switch my mutual funds to ETFs?: should i switch
    Is an ETF or a mutual fund better for small monthly amounts?: which is better for a beginner
- after: investment-fees
  questions:
    What is a good expense ratio?: >-
      what is a good one, what is too high, what is normal, is that a lot, is that high, is that
      good, is that too much, what is considered cheap, am i getting ripped off
    How is an expense ratio charged?: >-
      how is it charged, do i get a bill, when do i pay it, do i pay it if i lose money, do they
      send me a bill for it, is it per year, does it come out automatically
    How much does a 1% fee really cost?: >-
      does it really matter, how much does it add up to, such a small number who cares
    What other investing fees should I look for?: >-
      any other fees, any hidden ones, where do i find it
    Do higher fees buy better performance?: >-
      how do i lower them, should i switch, are expensive ones better, is it worth it, is the extra
      fee worth it, do you get what you pay for
- after: active-vs-passive
  questions:
    Is active or passive investing better?: which is better
    Why do most fund managers trail the index?: why do they lose
    When can an active fund make sense?: is active ever better, what about in a crash
    Can I beat the market?: what if i do my research, but some people beat it
    Should I buy the fund with the best track record?: what about one with a great record
- after: dollar-cost-averaging
  questions:
    Should I invest a lump sum all at once or spread it out?: >-
      is it better than all at once, is it worth it, what is the downside, which is better, does it
      work, should i drip it in over a few months, should i put it all in now, what if i buy at the
      top, or a bit at a time
    How long should I take to invest a large sum?: over how long, how many months
    Is it better to invest weekly or monthly?: >-
      how often, weekly or monthly, every week or every month
    Should I keep investing when the market is falling?: >-
      what if the market drops, should i pause my contributions
    What should I do after my first investment?: how do i set it up
- after: financial-advisors
  questions:
    Do I need a financial advisor?: do i need one, are they worth it, can i do it myself
    How much should financial advice cost?: >-
      what do they cost, how much do they charge, he charges 1 percent too much, can i pay hourly
    Is a robo-advisor worth it?: what about a robo
    How do I find and check an advisor?: >-
      how do i find a good one, what should i ask, can i trust them, how do i choose, how do i vet
      one
    How do I leave my advisor?: how do i fire mine, how do i switch
    What is a fiduciary?: how do i know he is acting in my interest
    What is the difference between fee-only and fee-based?: >-
      mine says it is free, how do they get paid
