- after: credit-scores
  questions:
    What hurts a credit score most?: >-
      what hurts it most, what lowers it, what affects it, what goes into it, how is it calculated,
      what matters most, what drags it down
    How can I raise my credit score?: >-
      how do i raise it, how do i fix it, how long does it take to improve, how fast can it go up,
      how long does that take, how quickly would it change, will paying off my card help, any quick
      wins, how do i get to 750, when does it update, how quickly would my score change
    What is a good credit score?: >-
      what is a good one, why does it matter, what is the highest, what do i need for a mortgage,
      what number am i aiming for, is 640 enough, does perfect matter, what is it used for
    How do I build credit from nothing?: >-
      what if i have none, how do i build it, how do i start, how long before i have one, is a
      secured card worth it, i keep getting denied, how long before i have a score
    What is credit utilization?: >-
      how much of my limit should i use, what should i keep it under, is zero best, mine is maxed
      out, how low should it be
    Does checking my credit hurt my score?: >-
      does checking hurt it, does applying hurt it, does looking at it make it drop, how long do
      inquiries last, what about shopping for rates, will that ding it
    Will closing a card hurt my score?: what if i close a card, should i cancel the one i never use
    How do I check and correct my credit report?: >-
      how do i check mine, is that free, where can i see it, what if there is a mistake, is credit
      karma accurate, something on there isnt mine
    How long does a late payment affect my credit?: >-
      how long does that stay, when does it fall off, what if i paid late, i paid a few days late
      once, can i get it removed
    How is my credit limit set, and can I raise it?: would asking for a higher limit help
    How many credit cards should I have?: would a second card help
    How do I avoid paying credit card interest?: should i leave a little balance each month
- after: credit-cards
  questions:
    How do I avoid paying credit card interest?: >-
      how do i avoid interest, when should i pay, should i carry a balance, what if i pay in full,
      statement balance or current balance, is there a grace period, so its free if i pay it off,
      should i use autopay, when do they start charging interest
    What happens if I only pay the minimum on my card?: >-
      what if i only pay the minimum, why is that so bad, how long would that take
    Should I use a credit card or a debit card?: >-
      is debit better, are they safe, should i even get one, why not just use debit, what about
      fraud
    Are card rewards worth it?: >-
      are rewards worth it, is the annual fee worth it, cash back or points, are travel cards good
    How many credit cards should I have?: how many should i have, should i get another
    How is my credit limit set, and can I raise it?: can i raise my limit
    What happens if I miss a credit card payment?: >-
      what if i miss one, what if i pay late, what if i miss a payment
    What hurts a credit score most?: does that hurt my score, how does it affect my credit
    How do I build credit from nothing?: how do i get my first one, which one should i get
    Will closing a card hurt my score?: should i close it
    How is interest charged on a balance?: how is the interest calculated
    How do I dispute a charge?: what if someone steals it, there is a charge i dont recognize
    What is a cash advance?: can i get cash from an atm with it
    How do card companies make money if I pay in full?: what is in it for them
- after: debt-payoff-methods
  questions:
    Is the debt avalanche or the debt snowball better?: >-
      which is better, which is faster, which saves more, which one first, smallest first or highest
      rate, which would you do, what if i need motivation, how big is the difference, which costs me
      less overall
    How do I get out of credit card debt?: >-
      how do i speed it up, how do i pay it off faster, how do i start, any tips, do i still pay the
      others, should i stop using the card, what else can i do, is there a quicker way
    Can I get my card's interest rate lowered?: >-
      can i get the rate lowered, can i negotiate, should i call them and ask, will the bank work
      with me
    What if I cannot afford the minimum payments?: >-
      what if i cant pay, what if i cant afford that, who can help
    How does a balance transfer work?: >-
      would a balance transfer help, would moving it to a 0 card help, can i move it to another
      card, is there a fee for that
    Should I consolidate my debts?: should i consolidate, what about a personal loan
    How can I raise my credit score?: will it help my score, will my score go up
    Will closing a card hurt my score?: should i close the card after
    Should I build an emergency fund or pay off debt first?: should i save first
    Should I spread extra money across all my debts?: >-
      should i pay a bit on all of them, should i split my extra between them
    What does it cost to withdraw retirement money early?: should i use my 401k to pay it
    What should I do with my money first?: what should i do after that
    Does checking my credit hurt my score?: will applying hurt my score
    How long does a late payment affect my credit?: will that hurt my credit
- after: refinancing-and-consolidation
  questions:
    When is refinancing worth it?: >-
      is it worth it, when does it make sense, what does it cost, how much do rates need to drop,
      how long to break even, does it restart the clock, are there closing costs
    How does a balance transfer work?: >-
      what is the catch, is there a fee, what happens when it ends, how long does it last, what if i
      dont pay it off in time, what happens after the promo, how much do they charge, does it cost
      anything
    Should I consolidate my debts?: is it a good idea, what is the catch, will it lower my payment
    Does consolidating debt hurt my credit?: >-
      does it hurt my credit, what if my credit is bad, does it affect my score, will i get approved
    Should I use home equity to pay off debt?: what are the risks
    Are mortgage points worth it?: are points worth paying
- after: collections-and-bankruptcy
  questions:
    What should I do when a debt collector contacts me?: >-
      what do i say to them, can i make them stop, how do i know it is really mine, they keep
      calling, should i pay it
    Can I settle a debt for less than I owe?: >-
      can i negotiate, can i pay less, would they accept half, are settlement companies ok
    Should I file for bankruptcy?: should i do it, do i need a lawyer
    What happens if I ignore a debt?: >-
      what if i ignore it, can they sue me, can they take my wages, could they take me to court, can
      i go to jail
    Do old debts expire?: >-
      how long does it stay, does it ever go away, it is from years ago, is it too old, its from
      like 8 years ago
    What is personal bankruptcy?: >-
      how long does it stay, does it clear student loans, what does it do to my credit
    What is the difference between Chapter 7 and Chapter 13?: will i lose my house or car
- after: pay-debt-or-invest
  questions:
    Should I pay off debt or invest?: >-
      what rate is the cutoff, what counts as high interest, can i do both, what if the rate is low,
      what about something in the middle, why 8
    Should I pay off my mortgage early or invest?: what about a mortgage
    Should I invest while I have student loans or a car loan?: >-
      what about student loans, what about a car loan
    Is the debt avalanche or the debt snowball better?: which debt first, which one first
    Should I sell investments to pay off debt?: should i sell my stocks to pay it
    Should I build an emergency fund or pay off debt first?: should i use my savings to pay it
    What happens if I pay extra on my mortgage?: would it lower my monthly payment
    Is mortgage interest deductible?: dont i lose the tax deduction
- after: student-loans
  questions:
    What is the difference between federal and private student loans?: >-
      federal or private, which kind is better
    What is the difference between subsidized and unsubsidized loans?: >-
      when does interest start, when do i have to start paying
    What if I cannot afford my student loan payments?: >-
      what if i cant pay, can i pause them, can i lower the payment, what if i lose my job, is there
      a way to make the payment smaller, what is income driven, what happens in default
    Can my student loans be forgiven?: >-
      can they be forgiven, who qualifies, is that taxed, i work at a nonprofit, i am a teacher or
      nurse, how many years until they are gone
    Should I refinance my student loans?: >-
      should i refinance them, can i lower the rate, should i consolidate, would a private lender be
      cheaper, what would i give up
    How much is too much to borrow for college?: how much is too much
    Should I pay off my student loans early?: >-
      should i pay them off early, is there a penalty, what if i pay extra
    What is personal bankruptcy?: does bankruptcy wipe them
    Should I invest while I have student loans or a car loan?: can i invest at the same time
- after: car-loans-and-leases
  questions:
    Should I lease or buy a car?: >-
      what about leasing, which is cheaper, is leasing dumb, what if i drive a lot, but the lease
      payment is lower
    How much car can I afford?: >-
      how much can i afford, can i afford that, how much should i put down, how long should the loan
      be, is that too much, how long a loan is ok, is 72 months bad, what payment is reasonable
    Should I pay cash or finance a car?: should i just pay cash
    Is it better to buy a new or used car?: new or used, how old should it be, what about used
    How do I get a good deal on a car loan?: >-
      how do i get a better rate, dealer or bank, how do i lower it, should i go through the dealer
      for financing, should i get preapproved, how do i negotiate, how do i get a lower one
    What is a good APR?: what is a good rate, is that a good rate, is that a bad rate
    What if I owe more than my car is worth?: >-
      what if it ends up worth less than i owe, do i need gap insurance
    Should I cosign a car loan?: my mom offered to cosign
    When is refinancing worth it?: can i refinance later
- after: rent-or-buy
  questions:
    Should I rent or buy a home?: how do i know i am ready, which is better
    Is renting throwing money away?: isnt renting a waste, but i am not building equity
    What does owning a home really cost?: >-
      what are the hidden costs, what else does it cost, what about maintenance, what do people
      forget to budget for
    How long do I need to stay for buying a home to pay off?: >-
      how long do i need to stay, what if i move, how many years until buying wins, i might move in
      a couple years
    Should I wait for home prices or rates to fall?: should i wait, rates are so high right now
    How much do I need for a down payment?: how much do i need to put down
    How much house can I afford?: how much can i afford
    Is a home a good investment?: dont houses always go up
    How can I compare rent with a home's price?: how do i compare in my city
    What is a good credit score?: would my score be enough
    Can I get help with a down payment?: are there first time buyer programs
- after: down-payment
  questions:
    How much do I need for a down payment?: >-
      how much do i need, what is the minimum, can i put down less, how do i avoid it, is 20 really
      necessary, what about fha, can i do zero down
    Where should I keep my down payment savings?: >-
      where do i keep it, should i invest it, where should we park it, can it go in stocks meanwhile
    What is PMI and how do I get rid of it?: >-
      how do i get rid of it, when does it end, can i cancel it, do i pay it forever, who does it
      protect
    How much does PMI cost?: how much is it, what does it cost
    How much are closing costs?: >-
      what other costs are there, what other costs should we expect, how much cash at closing, is
      that all i need up front
    Can I use retirement savings for a down payment?: can i use my 401k, can i use my roth
    Should I make a bigger down payment or keep some cash?: >-
      is more better, should i wait and save more, should i use all my savings
    Can I get help with a down payment?: is there any help, can my parents help, any programs
- after: mortgages
  questions:
    How much house can I afford?: >-
      can i afford that, how much can i afford, what income do i need, is that too much, what salary
      would i need for that, the bank approved me for more
    Should I choose a 15-year or 30-year mortgage?: >-
      which term is better, is a shorter one better, 15 or 30, why not always take the shorter one
    Is a fixed or adjustable mortgage rate better?: >-
      fixed or adjustable, can the rate change, is an arm a better deal
    What happens if I pay extra on my mortgage?: >-
      what if i pay extra, can i pay it off early, how do i pay less interest, how do i pay it off
      faster, what about biweekly payments
    How do I get the best mortgage rate?: >-
      how do i get a better rate, how do i get one, how do i lower it, should i shop around, should
      i use a broker
    Why did my fixed mortgage payment go up?: >-
      does that include taxes and insurance, what about property tax
    What if I cannot make my mortgage payment?: what if i cant pay
    What do lenders check before approving a mortgage?: >-
      how do i qualify, what do they check, what do i need, i am self employed, do my student loans
      matter, what do banks look at
    How much do I need for a down payment?: how much do i need to put down
    What is a good credit score?: what credit score do i need
    What does owning a home really cost?: what other costs are there
    When is refinancing worth it?: can i refinance later, what if rates drop
    Is mortgage interest deductible?: is it deductible
    Why is most of my mortgage payment going to interest?: why is the balance barely moving
    Are mortgage points worth it?: should i buy down the rate
    Should I pay off my mortgage early or invest?: or should i invest the extra instead
    Can I use retirement savings for a down payment?: can i use my ira for it
- after: education-savings
  questions:
    How does a 529 plan work?: >-
      what is the tax benefit, is it deductible, is it taxed, are contributions deductible
    What happens to a 529 if my child does not go to college?: >-
      what if my kid doesnt go to college, what if we dont use it, what if there is money left, can
      i take it out, can i move it to another child, is there a penalty, what is the catch, what if
      she gets a scholarship, can it go to a sibling, what if we save too much, can it roll into a
      roth
    What can 529 money pay for?: >-
      what can it be used for, does it cover private school, does it cover rent, does trade school
      or a laptop count, what can the money be spent on
    Will saving hurt my child's financial aid?: >-
      does it affect financial aid, can grandparents open one
    Should I save for college or retirement first?: >-
      how much should i save, should this come before my retirement
    Which state's 529 plan should I choose?: >-
      which state, which one is best, how do i choose, does it have to be my own state, what if we
      move
    How much can I put in a 529?: >-
      is there a limit, how much can i put in, can my parents chip in, can relatives contribute
    How do I open a 529?: how do i open one, what do i invest it in
    Should I use a 529 or a custodial account?: what about a utma instead, who owns the money
