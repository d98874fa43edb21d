- after: stock-exchanges
  questions:
    When is the stock market open?: what if i order on the weekend
    How does after-hours trading work?: can i still trade after that, what about before the open
- after: why-prices-move, market-indexes
  questions:
    Why do prices move when there is no news?: why does it move so much
    How often does the stock market fall?: how often does that happen
- after: why-prices-move
  questions:
    How much tax do I pay when I sell a stock?: what would i owe
- after: order-types
  questions:
    Should I use a market order or a limit order?: >-
      which should i use, which is better, which is safer
    Why did my limit order not fill?: what if it doesnt fill, what if the price never gets there
    How long does an order stay open?: how long does it last, can i cancel it
    Should long-term investors use stop-losses?: should i use one, what is the downside
    How do I choose a limit price?: what price should i set
- after: sectors
  questions:
    How much in one sector is too much?: whats a normal amount
- after: dividends, dividend-yield
  questions:
    When must I own a stock to get its dividend?: >-
      when do i have to own it, how long do i have to hold, how do i qualify, do i have to hold it
      for long to get paid, what if i buy the day before
    How and when are dividends paid?: >-
      how often are they paid, how do i get them, where does the money go, how often do they show
      up, do i have to do anything
    Should I reinvest my dividends?: should i reinvest them, should i take the cash or buy more
    Can I buy just before the dividend and sell right after?: is it free money, what is the catch
    Why do some companies pay no dividend?: do all stocks pay them
    Can a company cut its dividend?: >-
      are they guaranteed, can they stop, can it be cut, could they ever stop paying
    How is dividend yield calculated?: how is it calculated
    Is a high dividend yield good?: >-
      is higher better, what is a good yield, why not just buy the ones with the biggest yield
    How can I tell if a dividend is safe?: is it safe, is it sustainable
    How much do I need to live off dividends?: can i live off them
    How are dividends taxed?: are they taxed, what about taxes, do i owe anything on them
    Are dividend stocks better than the whole market?: are these better than the whole market
    Where should REITs and dividend funds go?: where should i hold them
- after: stock-splits
  questions:
    What happens to my shares in a stock split?: >-
      do i make money, do i have to do anything, is it good, does my investment go up
    Why do companies split their stock?: why do they do it
    Should I buy before or after a stock split?: should i buy before
    How does a stock split affect my taxes and dividends?: is it taxed
- after: buybacks-and-dilution
  questions:
    Are buybacks good for shareholders?: >-
      is that good for me, why do they do it, does the price go up
    Do I have to sell my shares in a buyback?: do i have to do anything
    Is dilution always bad?: is it bad
- after: ipos
  questions:
    Should I buy a stock at its IPO?: should i buy one, are they a good idea, are they safe
    How can I get shares at the IPO price?: >-
      how do i buy one, how do i get in, can normal people get in
    Why do companies go public?: why do they do it
    How is an IPO price set?: who sets the price
- after: mergers-and-delistings
  questions:
    What happens to my shares when a company is bought?: >-
      do i have to do anything, is it taxed, can i say no
    What happens to my stock if the company goes bankrupt?: do i get anything back
    Can I deduct a worthless stock?: can i write it off
- after: employee-stock
  questions:
    How are RSUs taxed?: how are they taxed, am i taxed twice, why did they take some of my shares
    Should I sell my RSUs when they vest?: >-
      should i sell them, should i keep them, how much is too much, should i sell right away, what
      if i believe in the company
    Is an ESPP worth joining?: is it worth it
    When should I sell ESPP shares?: >-
      when should i sell, how is it taxed, should i flip the shares right away, what if i hold them
      longer
    What happens to my equity if I leave my job?: what if i leave, what if i get fired
    Is it risky to hold a lot of my employer's stock?: is it bad to hang on to a lot of it
    How much is my startup equity worth?: are they worth anything
