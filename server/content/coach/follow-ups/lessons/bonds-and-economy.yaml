- after: cds-and-money-market-funds
  questions:
    How does a CD work?: >-
      are they insured, are they safe, how long is it locked, is the rate fixed, what terms are
      there, could the bank lose my money, can i add to it, how long should i go, is it all insured
    Is a CD better than a savings account?: >-
      is it better than savings, which is better, are they worth it, how is that different from
      savings, should i switch to them
    What happens if I cash out a CD early?: >-
      what if i need the money early, is there a penalty, what is the catch, can i take it out, what
      if something comes up and i need it, what if i break it
    Can I lose money in a money market fund?: is it safe, can i lose money, is it insured
    What happens when my CD matures?: what happens when it ends, does it renew by itself
    How do I open a CD?: how do i open one, where do i buy one, is there a minimum, how do i choose
    Do I pay tax on savings account interest?: is it taxed
    What is a CD ladder?: how does a ladder work, what if rates go up after
- after: bonds, bond-funds, bond-prices-and-duration
  questions:
    How does a bond work?: how do they pay, how do i make money from them
    How do stocks and bonds differ?: which is safer, are they safer than stocks, which is less risky
    Can I lose money on bonds?: are they safe, can i lose money, what is the catch
    Why should I own bonds?: >-
      do i need them, why own them, are they worth it, i am young do i even need any, what is the
      point
    How do I buy bonds?: how do i buy them, where do i buy them
    What happens when a bond matures?: what happens when it ends, what if i hold to the end
    Should I buy a bond fund or individual bonds?: fund or individual
    How do I choose a bond fund?: how do i choose one
    Why do bond prices fall when interest rates rise?: what if rates go up, what if rates fall
    Should I choose short-term or long-term bonds?: short or long
    How should I split my money between stocks and bonds?: how much should i own, how much of each
    Which interest is tax-free?: how are they taxed
    Why is my bond fund losing money?: why did they lose money, will they recover, mine are down
    What return can I expect from stocks?: which makes more money
    Is a CD better than a savings account?: should i switch to cds
    Which account should hold my bonds?: which account should i keep them in
- after: bonds
  questions:
    Why should I own bonds?: does someone my age need them
- after: treasuries
  questions:
    How do Treasury bills, notes and bonds differ?: what is the difference, how long are they
    How does a Treasury bill pay interest?: how do they pay, how do i make money from them
    How do I buy Treasuries?: >-
      how do i buy them, where do i buy them, is there a minimum, do i go through the government
      website, can i get them at my broker, is there an etf
    Are Treasuries really risk-free?: >-
      are they safe, can i lose money, is that guaranteed, what is the catch, are they insured, what
      if the government defaults
    Are Treasury bills better than CDs?: are they better than a cd, better than savings
    Can I sell a Treasury before it matures?: >-
      can i sell early, what if i need the money early, am i stuck until it matures, can i get out
      before 2 years
    Why does the 10-year Treasury yield matter?: >-
      why does it matter, how does it affect me, what does that mean for mortgages
    How are Treasuries taxed?: >-
      is that taxed, what about taxes, what about state tax, any tax perk in my state, i live in
      california any tax perk
    What does a Fed rate change mean for my savings and loans?: how does the fed affect that
- after: inflation-protected-bonds
  questions:
    How do I bonds work?: >-
      is there a limit, how do i buy them, how much can i buy, where do i buy them
    Should I choose TIPS or I bonds?: >-
      which is better, what is the difference, how are they different from i bonds
    When can I cash in an I bond?: >-
      when can i cash out, is there a penalty, what is the catch, what if i need the money early
    Why did my TIPS fund fall when inflation was high?: >-
      can i lose money, are they safe, why did they drop in 2022
    How are TIPS and I bonds taxed?: how are they taxed, better in an ira or taxable
- after: corporate-and-municipal-bonds
  questions:
    Are municipal bonds worth it for me?: are they worth it, who are they for
    What happens if a bond defaults?: are they safe, what if they fail
    Which interest is tax-free?: are they tax free, how are they taxed
    How do I buy bonds?: how do i buy them
- after: bond-funds
  questions:
    Should I buy a bond fund or individual bonds?: is a fund simpler
- after: interest-rates-and-the-fed
  questions:
    What does the Federal Reserve do?: who decides, how often do they meet, who sets them
    How do higher interest rates bring down inflation?: >-
      why do they raise rates, why would they hike, why would they cut
    How do interest rates affect stocks?: what does that do to stocks, is that bad for my stocks
    What does a Fed rate change mean for my savings and loans?: >-
      how does it affect me, what about my savings, what about my mortgage, will my loan or card
      rate change
    Why do bond prices fall when interest rates rise?: what does that do to bonds, and my bond fund
    What does an inverted yield curve mean?: does it always lead to a recession
- after: recessions
  questions:
    How should I prepare for a recession?: >-
      how do i prepare, what should i do, anything i should do to get ready, what if i lose my job
    What happens to stocks in a recession?: >-
      what happens to stocks, should i sell, what does well, should i keep investing
    Which economic indicators matter most?: >-
      how do you know one is coming, what are the warning signs
    What causes recessions, and how long do they last?: >-
      how long do they last, what causes them, how long do they usually go on
- after: bull-and-bear-markets
  questions:
    What should I do when the market crashes?: >-
      what should i do in one, should i sell, should i get out before it gets worse
    How long does the market take to recover?: >-
      how long do they last, how long to recover, does it always come back, how long to make that
      back, has it always recovered, how long till it bounces back, yikes how long to make that
      back, how long do recoveries take
    How often does the stock market fall?: >-
      how often do they happen, how often does a 10 drop happen, is that rare, how likely is that
    Can the whole stock market go to zero?: what was the worst one, can it go to zero
    Can anyone time the market?: can you see them coming
    Does buying the dip work?: should i buy during one
    What is a market bubble?: are we in one
    How can I hedge my portfolio against a crash?: can i insure against it
