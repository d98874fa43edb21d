# The route model sees a word's classes beside the word itself, so an example that uses one word
# helps with the others. Inflected forms match too.
first_name: >-
  aaron adam ahmed aisha alex alice alicia amanda amy ana andrea andrew andy angela anna anthony
  ashley ben beth bob brandon brian carlos carol charlie chloe chris claire dan dana daniel dave david
  diana diego dylan elena elizabeth emily emma eric ethan fatima george greg hannah harry henry ian
  isabella jacob jake james jamie jane jason jeff jen jennifer jenny jess jessica jim joe john jordan
  jose josh juan julia julie justin karen kate katie kelly kevin kim kyle laura lauren leo liam linda
  lisa lucas lucy luis luke marcus maria mary matt matthew maya megan melissa mia michael michelle
  mike mohammed nancy natalie nick nicole nina noah olivia omar patrick paul peter priya rachel rahul
  raj rebecca richard robert ryan sam samantha sara sarah scott sean sofia sophie stephanie steve
  steven susan taylor thomas tim tom tony tyler wei william zoe
relation: >-
  aunt boss boyfriend brother buddy colleague cousin coworker dad daughter father friend girlfriend
  grandfather grandma grandmother grandpa husband mom mother neighbor parent partner roommate sister
  son spouse uncle wife
rise: climb gain jump moon pop rally rebound rip rise rocket rose skyrocket soar spike surge flying
fall: >-
  bleed collapse crater crushed decline dip dive drop fall fallen hammered nosedive plummet plunge
  sank selloff sink slid slide slip slump tank tumble
recent: afternoon currently lately latest morning newest overnight recent today tonight yesterday
dispose: bail ditch dump exit liquidate offload sell trim unload
acquire: accumulate buy grab purchase scoop
portfolio: holdings portfolio position
largest: biggest heaviest highest largest top
afraid: afraid anxious freaking nervous panic panicking scare spooked stressed terrified worried
advise: advice advise recommend recommendation suggest suggestion
mispriced: bargain cheap expensive overpriced overvalued pricey underpriced undervalued
reach: achieve hit reach
losing: dud laggard loser poorest underwater weakest worst
winning: gainer strongest winner
company_figure: capex ebitda fcf fundamentals revenue
corporate_event: >-
  announce announcement article downgrade headline investigation launch lawsuit layoff news recall
  scandal sued upgrade
prediction: forecast outlook predict prediction tomorrow
member: member user
salutation: greetings heya hiya hola howdy sup yo
gratitude: appreciate awesome brilliant cheers cool excellent gotcha nice perfect thank thx ty wow
# Subjects far from money.
off_topic: >-
  actor actress africa airport album algebra algorithm  allergy ancient android animal anime
  antarctica astrology astronaut atom bake banana band baseball basketball bathroom battery beach
  beatles bedroom beer bible bicycle bike biology bird birthday bluetooth boil bread breakfast bug
  burger cake calculus calorie camera camping cat celebrity celsius championship cheese chemical
  chemistry chess chicken chocolate christmas climate cocktail concert continent cook cookie
  cough crossword css dance debug dessert diet dinner dinosaur dog dragon  dress earth earthquake
   egypt empire episode essay fahrenheit fever film fish flower flu football french fridge fruit
  furniture galaxy garden geography geometry ghost god golf grammar gravity grill guitar haiku hair
  halloween headache hiking hockey horoscope horse html ingredient iphone italian italy
  javascript java joke karaoke keyboard kitten knee lasagna league limerick linux lunch lyrics makeup
  marathon mars meditate medicine minecraft molecule mountain movie muscle music napoleon nba nfl
  novel nutrition ocean olympics orchestra outfit oven paint pancake paris pasta philosophy photo
  physics piano pie pizza planet playlist playoff poem poetry pokemon  pregnant president
  printer puppy puzzle python rain rap recipe religion restaurant riddle river roman rome
  router salad salmon sandwich sauce science shakespeare shirt shoe sing singer skin smoothie snow
  soccer song soup spaghetti spanish sport sql steak stomach sunny sushi symptom taco temperature
  tennis throat tire tokyo tomato tooth tournament translate trivia universe vaccine vegan vegetable
   vitamin volcano weather wifi wine workout yoga zodiac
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
