- after: tax-brackets
  questions:
    Can a raise leave me with less money?: what if i get a raise
    What are the tax brackets for a single filer?: what are they this year, what are the rates
    What are the tax brackets for married couples?: what if i am married
    What other taxes come out of my income?: what about state tax, why is so much taken out
    How can I legally lower my taxes?: how do i lower it, how do i pay less
    How do tax brackets work?: so not all of it is taxed at that rate
    How do I change my withholding?: can i make them take less
    How do marginal and effective tax rates differ?: whats my effective rate mean
- after: deductions-and-credits
  questions:
    How do a deduction and a credit differ?: which is better
    Should I itemize or take the standard deduction?: >-
      how much is it, should i itemize, what is the standard one this year
    Which tax credits might I qualify for?: which ones can i get
    Which personal costs are tax deductible?: what can i deduct
    How can I legally lower my taxes?: what else can bring my bill down
    Is mortgage interest deductible?: does my mortgage count
    Can I deduct gifts to charity?: and donations
- after: withholding-and-tax-forms
  questions:
    How do I change my withholding?: how do i change it, how do i fix that
    What if I can't file or pay on time?: >-
      what if i cant pay, when is the deadline, what if i am late
    Should I hire a tax professional?: do i need an accountant, can i do it myself
- after: self-employment-tax
  questions:
    Do I owe tax on side income?: what if it is a small amount, what if i dont get a form
    How much should I set aside for tax as a freelancer?: >-
      how much should i set aside, how much is it, how much of that should i put away
    How do quarterly estimated taxes work?: when do i pay, how do i pay, is there a penalty
    Which business expenses can I deduct?: >-
      what can i deduct, can i write off my car, can i count gas, what about my phone and mileage
    Will an LLC or S corp lower my taxes?: do i need an llc
    Which retirement accounts can self-employed people use?: what about retirement
- after: dividend-and-interest-tax
  questions:
    Are dividends taxed inside an IRA or 401(k)?: >-
      even in an ira, what about in a roth, and in a 401k, how do i avoid that
    Do I pay tax on savings account interest?: and interest
    Are reinvested dividends taxed?: what if i reinvest them
    How are dividends taxed?: what is the rate, what makes them qualified
- after: tax-loss-harvesting
  questions:
    How does tax-loss harvesting work?: >-
      how do i do it, is there a deadline, when do i have to do it by
    How much of my investment losses can I deduct?: >-
      is there a limit, how much can i deduct, does it carry over, how much loss can i claim per
      year, what if my losses are bigger than my gains
    What is a wash sale?: >-
      how long do i have to wait, can i buy it back, what is the catch, how long before i can rebuy
    What counts as substantially identical?: can i buy something similar
    Is tax-loss harvesting worth it?: is it worth it, does it work in an ira
    What happens if I trigger a wash sale?: >-
      what if i do it by accident, does it count if i buy it in my ira
    Are gains taxed inside an IRA or 401(k)?: does any of this apply in a 401k
