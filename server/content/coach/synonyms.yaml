# How the words of two questions are compared. Inflected forms match too.

# The words and phrases of a group mean the same, and none of them names a subject.
synonyms:
  safe: safe, safety, risk, risky, dangerous, secure, sketchy, legit, trustworthy, safer, safest, riskier
  downside: downside, catch, drawback, con, disadvantage, pitfall, gotcha, go wrong
  benefit: benefit, advantage, upside, perk
  tax: tax, taxable, irs, pay tax, owe tax, uncle sam, tax bill, tax hit, report
  cost: cost, fee, charge, expensive, pricey, cheap, cheaper
  limit: limit, max, maximum, cap, ceiling, cutoff
  minimum: minimum, min, least
  choose: choose, pick, select, decide, go with, should get
  open: open, set up, sign up, enroll, get started, start, begin
  buy: buy, purchase, rebuy
  sell: sell, dump, unload, flip
  own: own, hold, should have, hang on
  withdraw: >-
    withdraw, withdrawal, take out, take money out, pull out, pull money out, cash out, cash in,
    get money out, access, touch
  contribute: contribute, contribution, put in, put into, deposit
  lower: lower, reduce, cut, minimize, decrease, bring down, shrink
  raise: raise, improve, increase, boost, bump
  fix: fix, repair, solve, correct
  hurt: hurt, damage, harm, ruin, wreck, ding, kill
  affect: affect, impact, effect
  avoid: avoid, dodge, skip, get around, way around, prevent, workaround, loophole
  cancel: cancel, get rid, remove
  fall: fall, drop, crash, tank, go down, plunge, dip, decline
  rise: rise, go up, climb
  recover: recover, come back, bounce back, rebound
  fail: fail, bankrupt, go under, go bust, collapse, go broke, out of business
  quit: quit, leave, resign, change job, switch job, leave job, quit job, new job, leave company,
    switch employer, change employer
  fired: get fired, laid off, lose job
  end: end, expire, mature, finish
  earn: earn, make, return, yield, pay out
  calculate: calculate, work out, figure out, compute, formula
  find: find, check, look up, see
  spouse: spouse, wife, husband, partner, girlfriend, boyfriend
  child: child, kid, son, daughter, children
  home: home, house
  employer: employer, company
  normal: normal, typical, usual, average, common, unusual
  good: good, decent, smart, wise, dumb, stupid, make sense, bad idea, worthwhile, good idea
  better: better, best
  fast: fast, faster, fastest, quick, quicker, quickly, sooner, speed up
  big: big, bigger, biggest, large, huge
  guaranteed: guaranteed, for sure, certain, promised
  qualify: qualify, eligible, eligibility
  deadline: deadline, due
  penalty: penalty, penalize
  insured: insured, protected, covered
  worried: worried, concerned, nervous, scared, panic
  now: now, right now, today, currently, current, these days, at moment
  different: different, difference, differ
  matter: matter, important, big deal, care
  deduct: deduct, deductible, write off
  switch: switch, swap
  anytime: anytime, any time, whenever
  realistic: realistic, reasonable, doable
  locked: locked, stuck, tied up, locked up
  parent: parent, mom, mother, dad, father
  die: die, death, pass away
  wait: wait, hold off, delay, postpone
  recommend: recommend, suggest
  why: why, how come
  mistake: mistake, error, wrong

# These say little about what is asked.
light_words: >-
  all already always amount anyway back basically bit bother both cool down each else enough
  everyone everything guess happen heard help honestly how idea instead keep kind know later less
  little look lot many maybe me mine money more most much nah need never next not number off once
  ones oops out over people possible pretty put right said same say seem someone sort sound stuff
  take tell think though till time ton totally try ugh until up use want way when where which who
  whole work wow yeah year yikes
