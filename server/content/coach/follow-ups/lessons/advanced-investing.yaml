- after: real-estate-and-reits
  questions:
    What is a REIT?: how do i buy one, do they pay dividends
    Is a rental property a good investment?: >-
      is it better than a rental, is there a lazier way, is it a lot of work
    What are the risks of REITs?: >-
      what are the risks, are they safe, what is the catch, do those crash too
    Where should REITs and dividend funds go?: which account should they go in, how are they taxed
    How do I tell whether a rental will make money?: how do i run the numbers
    How is rental income taxed?: how does the irs treat the rent
    Are real estate crowdfunding and non-traded REITs safe?: what about fundrise type things
- after: gold-and-commodities
  questions:
    Is gold a good investment?: is it safe, is it worth it, what is the downside
    What is the best way to buy gold?: >-
      how do i buy it, coins or etf, is there a way without storing it
    How much gold should I own?: how much should i own, i keep seeing ads for ira coins
    Is silver better than gold?: and silver
    How is gold taxed?: is it taxed
    Does gold protect against inflation?: doesnt it keep up with inflation, does it help in a crash
- after: cryptocurrency
  questions:
    How risky is crypto?: >-
      is it safe, can i lose it all, is it insured, what is the catch, is it a scam, could i lose
      more than i put in, what if the exchange gets hacked, is it riskier than stocks
    Should I invest in crypto?: >-
      how much should i put in, should i buy some, is it a good idea, why does it have value, is it
      too late, how much should i own
    What is the safest way to hold crypto?: >-
      where do i keep it, how do i buy it, do i need a wallet, how do people store it
    How is crypto taxed?: is it taxed, what if i dont sell
    How do Bitcoin, Ethereum and other coins differ?: which one is best
- after: cryptocurrency, penny-and-meme-stocks, day-trading, options
  questions:
    How do I deal with FOMO?: >-
      my friend made a ton on it, everyone else is getting rich, i feel like i am missing out
    What should a beginner invest in?: >-
      is there something safer, what is the boring way, what would you do instead
- after: penny-and-meme-stocks
  questions:
    Are penny stocks a good investment?: are they safe, can i get rich, what is the catch
    What should a beginner invest in?: whats a better option for me
- after: day-trading
  questions:
    Can I make a living day trading?: >-
      does it work, can i make money, is it safe, how many succeed, is it worth it, but some people
      do it, what if i practice a lot, but some people do it right
    What is the pattern day trader rule?: how much do i need, are there rules
    How are day trading profits taxed?: is it taxed
    Are trading courses and funded accounts worth it?: >-
      should i take a course, what about those discord groups, is paper trading useful
    What should a beginner invest in?: what should i do instead, ok so whats the boring way
    Should a beginner trade options?: are options any better
- after: margin-and-leverage
  questions:
    How does buying on margin work?: what does it cost
    What is a margin call?: what if it drops
    Can I lose more than I invest?: is it safe, how much can i lose
    Can I hold a leveraged ETF for the long term?: can i hold it long term
    Should I borrow money to invest?: is it a good idea
- after: short-selling
  questions:
    How much can I lose by shorting?: how much can i lose, is it safe, what if it goes up
    What does it cost to short a stock?: what does it cost, how long can i hold it
    Is there a safer way to bet against a stock?: is there a safer way
- after: options
  questions:
    Should a beginner trade options?: >-
      are they safe, should i try them, how much can i lose, are they good for beginners, is it
      gambling
    What happens when an option expires?: what happens when they expire
    How do I read an option chain?: what do they cost
    How are options taxed?: how are they taxed
    What is a covered call?: sounds like free money
    What is option assignment?: what if my shares get called away
