# Related words in messages about the user's own money. The reply model sees a word's class beside
# the word itself, so an example that uses one word helps with the others. Inflected forms match too.
debt: amex apr balance borrow card debt heloc lender loan mastercard mortgage owe visa
repaid: clear done finish gone handled kill payoff repay rid settle sorted wipe
tax: government irs tax taxable withholding
safety: calm careful cautious conservative defensive protect safe safer safest secure stable steady
boldness: aggressive bold bolder exciting gamble riskier spicier spicy upside yolo
risk: bumpy crazy dangerous reckless risk riskiest risky swing volatile volatility wild wildest
loss_event: >-
  bankrupt bear blow bubble bust collapse correction crash crater downturn drop fall halve implode
  meltdown plunge recession tank
fear: afraid anxious freak jittery nervous panic scare scary spook stress terrified uneasy worry
house: apartment condo home house place property
education: college education school tuition university
child: baby child children daughter kid newborn son
retirement: quit retire retirement retiring workforce
work: boss career company employer job work
job_loss: fired furlough laid layoff unemployed
reserve: buffer cushion emergency rainy reserve
account: 401k 403b 457b 529 brokerage hsa ira roth traditional tsp
international: abroad china emerging europe foreign global international overseas world
bonds: bond tbill tbills treasuries treasury
fund: etf fund index ticker
windfall: >-
  bonus commission estate gift inherit inheritance payout prize rebate refund rsu settlement
  severance vest windfall won
surplus: additional another extra leftover spare surplus
increase: boost bump higher improve increase lift raise squeeze stretch upped
decrease: cut decrease lessen lighten lower reduce shrink trim
sale: bail ditch dump exit liquidate offload sale sell unload
spending: bills budget cost expenses outgoings rent spend
pay: earn income paycheck salary wage
withdrawal: draw pull tap withdraw withdrawal
contribution: add chip contribute contribution deposit save sock stash
pension: annuity pension social ss
sufficiency: adequate alright enough fine ok okay set sufficient
judgment: acceptable bad concerning decent excessive good healthy normal reasonable typical unusual
feasibility: achievable afford doable feasible possible realistic shot
progress: ahead behind close pace progress schedule track
chance: chance likelihood likely odds probability
repair: address adjust change correct fix remedy solve tweak
allocation: allocation blend divide mix ratio split
priority: first focus important prioritize priority urgent
doubt: believe certain convince disagree doubt skeptical sure trust wrong
reasoning: basis explain logic rationale reason
correction: actually correction meant mistake oops sorry typo
delay: delay later longer postpone push
advance: earlier earliest early faster quicker sooner
growth: become compound grow turn
worst: dud least loser poorest weakest worst
excess: concentrated dependent heavy lopsided overexposed overloaded overweight
simplicity: easy lazy simple simpler simplest simplify
investments: holdings investments picks portfolio positions stuff
cause: blame cause culprit drive
