- after: budgeting
  questions:
    How do I make a budget?: >-
      how do i start, where do i begin, how do i track it, how do i make one, how often should i
      review it, what categories, do i need an app or spreadsheet, first step, where does my money
      even go
    What is the 50/30/20 rule?: >-
      is there a rule of thumb, how should i split it, what percentages, what if my rent is too
      high, is that realistic, how much on rent, is there a formula to follow, what counts as a need
      or a want, how much for fun, rent takes half my pay, does debt count in the 20
    How much should I save each month?: >-
      how much should i save, what if i cant save that much, is 10 percent enough, 20 is too much
      for me, what is a realistic target
    How do I stop living paycheck to paycheck?: >-
      what if there is nothing left, how do i stick to it, what should i cut, i keep overspending, i
      never have anything left over, i always blow it by the end of the month, i eat out too much,
      where can i trim, tried and it never works
    How do I budget when my income changes?: >-
      what if my income changes, what if my pay is irregular, my hours are different every week, i
      get tips and commission, some months are slow
    Should couples combine their money?: >-
      what about with a partner, do we split bills evenly, should we have a joint account
    What is the difference between gross and net pay?: before or after tax, is that gross or net
- after: net-worth
  questions:
    How do I calculate my net worth?: >-
      what counts, does my car count, does my 401k count, how do i work it out, do student loans
      count against it, what do i include, how often should i track it
    Does my house count toward my net worth?: does my house count
    Is a negative net worth bad?: what if it is negative, mine is below zero
    What should my net worth be at my age?: >-
      what is a good one, what is normal for my age, am i behind, where should i be, whats typical
      at 25
- after: emergency-fund
  questions:
    How big should my emergency fund be?: >-
      how big, how much, how much do i need, how many months, is that enough, what if i am self
      employed, is 1000 enough, three or six months, is that income or expenses, i have kids, how
      much should i leave in there, can it be too big, six months seems excessive
    Where should I keep my emergency fund?: >-
      where do i keep it, what kind of account, where should i put it, should it be separate from my
      checking, is cash at home ok, is a cd ok for it, is a regular savings account fine, can i put
      it in a cd
    Should I invest my emergency fund?: >-
      can i invest it, what about putting it in stocks, isnt it wasted just sitting there, could i
      put it in an index fund, it loses to inflation
    Should I build an emergency fund or pay off debt first?: >-
      what if i have debt, before or after debt, should i do that before my card, which comes first
    When should I use my emergency fund?: >-
      what counts as one, when can i use it, what is it for, what if i have to use it, does a car
      repair count, is a vacation or vet bill an emergency, do i refill it after
    How do I build an emergency fund on a tight budget?: >-
      how do i start, how do i build it, what if i cant afford that, that seems like a lot, how do i
      get there faster, i only have a few hundred, that would take me forever, i have nothing saved
    What should I do with my money first?: what comes after that, then what
    Can a credit card be my emergency fund?: cant i just use my credit card for that
- after: savings-accounts
  questions:
    Is a savings account insured?: >-
      is it insured, is it safe, up to how much, can i lose money, is there a limit, is it fdic,
      could i ever lose what i put in
    How do I open a high-yield savings account?: >-
      how do i open one, where do i get one, which one is best, how do i choose, is there a minimum,
      which bank, where do i find a good one, any you recommend, what should i look for
    Can I take money out of a savings account anytime?: >-
      can i take it out, is it locked up, how fast can i get my money, is there a penalty, what if i
      need the money, how long do transfers take, is my money stuck
    What are the downsides of a high-yield savings account?: >-
      what is the catch, any downsides, why doesnt everyone use one
    Why did my savings rate drop?: >-
      can the rate change, is the rate fixed, is the rate guaranteed, will it go down, can the bank
      just change it, will it stay that high, why does it keep changing
    How do I avoid bank fees?: any fees
    Is APY paid every month?: how often does it pay, is that per month, when is interest paid
    Do I pay tax on savings account interest?: >-
      is it taxed, do i pay tax on the interest, does the government take a cut, do i have to report
      it
    What happens if my bank fails?: what if the bank fails
    Is a CD better than a savings account?: is a cd better
    Should I save or invest?: should i invest instead
    What is the difference between checking and savings?: do i need both, can i pay bills from it
    What is a high-yield savings account?: >-
      is it worth switching, what is it good for, how is it different from my regular one
    Are online banks safe?: >-
      are the online ones trustworthy, never heard of these banks, is ally or marcus ok, no branches
      worries me
    How much should I keep in checking?: should i move everything over
    Should I have accounts at more than one bank?: >-
      does opening one affect my credit, can i have two, do i have to leave my bank
    How do banks make money?: how can they afford to pay that much, why does my bank pay so little
- after: deposit-and-brokerage-insurance
  questions:
    Is a savings account insured?: >-
      up to how much, what is the limit, is that per account, per person or per bank
    What if I have more than $250,000 in one bank?: >-
      what if i have more, what about joint accounts, what if i am over the limit, it is a joint
      account, does a second account help, should i split it between banks, where else could the
      extra go
    What happens if my bank fails?: >-
      how long to get my money back, has anyone lost money, what actually happens, do i have to file
      a claim, is it automatic, how fast would i get paid back
    What happens if my broker goes bankrupt?: what about my brokerage, what if the broker fails
    Are my investments insured against losses?: >-
      does it cover stocks, does it cover crypto, does it cover losses
    Are credit unions and banking apps insured?: what about credit unions, what about apps
    What is the difference between FDIC and SIPC?: are money market funds covered too
- after: compound-interest
  questions:
    How long does it take to double my money?: how long to double
    How is compound interest different from simple interest?: how is it different from simple
    How do I calculate compound growth?: what is the formula, how do i calculate it
    Do stocks and funds compound?: >-
      does it work with stocks, how do i get it, which accounts have it, do etfs do that
    Why does investing early matter so much?: >-
      why start early, is it too late, what if i start later, i am already 40 did i miss it, does
      waiting a few years matter
    Does daily compounding beat monthly or yearly?: does it matter how often
    What return can I expect from stocks?: >-
      is that realistic, where do i get that return, where do i get 7, what return should i expect,
      what earns that much, how do i get 7, what actually gives 8, what pays that much, is that too
      optimistic, does anything really return that
    Do stocks always go up in the long run?: is that guaranteed, can i count on that
    How much could I lose in stocks?: can i lose money, what if the market crashes
    What should a beginner invest in?: what do i invest in to get that
    How are ETFs taxed?: what about taxes, is it taxed
    How is interest charged on a balance?: does it work on debt too
    What is the difference between real and nominal returns?: is that in todays dollars
- after: apr-and-apy
  questions:
    What is the difference between APR and APY?: >-
      what is the difference, which is better, which matters more
    How is interest charged on a balance?: how is it calculated, how is it charged
    Is APY paid every month?: is that monthly, so do i get that every month, when do i get paid
    What is a good APR?: what is a good one, what is too high
    How do I avoid paying credit card interest?: how do i avoid it, do i pay it if i pay in full
    Can I get my card's interest rate lowered?: can i lower it
    Why did my savings rate drop?: can the bank just change it
    How do I open a high-yield savings account?: where do i find a good account
    Is a 0% APR offer really free?: what about zero percent deals
- after: inflation
  questions:
    What causes inflation?: >-
      what causes it, why does it happen, why is it high, whose fault is it, is it from printing
      money
    How do I protect my money from inflation?: >-
      how do i beat it, what can i do about it, how do i protect myself, what keeps up with it,
      where should i put money so it doesnt lose value, do stocks keep up
    Is my cash losing value?: >-
      is it bad, what does it do to my savings, how does it affect me, so my cash is shrinking, is
      my savings account losing
    How is inflation measured?: how is it measured, who decides
    Will prices fall when inflation comes down?: >-
      will prices come back down, will things ever get cheaper, is zero or negative better
    What inflation rate should I plan for?: >-
      what is normal, is that high, is that bad, is that a lot, should my raise match it, what is
      the target
    Does gold protect against inflation?: does gold help
    How do higher interest rates bring down inflation?: >-
      how do they stop it, what does the fed do about it
- after: financial-priorities
  questions:
    What should I do with my money first?: what is the order, what comes next, what is step one
    How do I know I am ready to invest?: when am i ready
    Which accounts should I fund first?: roth or 401k first, what after i max that
    How much of a windfall can I spend?: can i blow a little of it, can i spend some on fun
    What are the rules for an inherited IRA?: she also had an ira
    What happens to debt when someone dies?: am i on the hook for her credit cards
    What is the 50/30/20 rule?: is there some formula to follow
    Where should I keep my emergency fund?: where should the saved money sit
- after: insurance-basics
  questions:
    Should I buy term or whole life insurance?: >-
      which is better, which is cheaper, which kind, my agent is pushing whole life, how long a
      term, what happens when the term ends, do i get anything back, why is whole so much more
    Is whole life insurance a good investment?: >-
      can i cancel it, is it a good investment, what about the cash value, he says it builds cash
      value, i already have a policy, should i surrender it
    How much life insurance do I need?: >-
      how much do i need, do i need it if i am single, what if i have no kids, how much coverage,
      does my stay at home spouse need any, is the one through work enough, how big a policy
    How can I lower my insurance premiums?: how do i make it cheaper
    Why buy insurance at all?: is it worth it, do i need it
    Do I need disability insurance?: >-
      what if i get hurt and cant work, what if i get sick or injured, what about if i get hurt and
      cant work
    How do deductibles and out-of-pocket limits work?: high or low deductible
- after: windfalls
  questions:
    What should I do with a windfall?: >-
      what do i do with it, where do i keep it, should i pay off debt with it, should i wait before
      doing anything
    Do I pay tax on an inheritance?: is it taxed, do i have to report it
    How much of a windfall can I spend?: can i spend some
    Should I invest a lump sum all at once or spread it out?: all at once
    Is a cash gift taxable?: can i give some to my kids, what if i share it with family
    Why is my bonus taxed so heavily?: why was so much withheld from it
    What should I do with inherited stock?: will i owe anything if i sell, should i keep the shares
    What are the rules for an inherited IRA?: >-
      there is also an ira, part of it is a retirement account
    What happens to debt when someone dies?: >-
      am i responsible for their debts, am i on the hook for her cards
- after: scams-and-fraud
  questions:
    How can I tell if an investment is a scam?: >-
      how do i spot one, what are the warning signs, how do i avoid them, how do i check, they
      promise guaranteed returns, how can i verify them, it looks real
    What should I do if I have been scammed?: >-
      can i get my money back, who do i report it to, what if i already paid, i already sent it, i
      gave them my details, should i call the police
    What should I do if my identity is stolen?: how do i freeze my credit, they have my ssn
    Why do I have to pay a fee to withdraw my profits?: they want a fee first
