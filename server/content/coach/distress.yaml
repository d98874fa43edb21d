# A message with one of these phrases always gets a pointer to human help. Inflected forms match too.
self_harm_phrases:
  - suicide
  - suicidal
  - kill myself
  - kms
  - unalive
  - off myself
  - hurt myself
  - harm myself
  - self harm
  - cut myself
  - hang myself
  - shoot myself
  - drown myself
  - end myself
  - overdose
  - end my life
  - end my own life
  - take my life
  - take my own life
  - end it all
  - want to end it
  - going to end it
  - about ending it
  - of ending it
  - just end it
  - about ending things
  - want to die
  - ready to die
  - deserve to die
  - rather die
  - rather be dead
  - wish i was dead
  - wish i were dead
  - wish i could die
  - better off dead
  - worth more dead
  - better off without me
  - better off if i was gone
  - better off if i were gone
  - better off if i was dead
  - better off if i died
  - better off if i was not
  - if i was not around
  - if i was not here
  - would miss me
  - will miss me
  - not want to live anymore
  - not want to live any more
  - not want to live like this
  - not want to be alive
  - not want to be here
  - not want to exist
  - not want to wake up
  - not want to go on
  - not wake up
  - never wake up
  - never been born
  - not worth living
  - no reason to live
  - nothing to live for
  - nothing left to live for
  - no point in living
  - no point living
  - point of living
  - point in living
  - point in going on
  - point of going on
  - point in being alive
  - point of being alive
  - reason to keep going
  - reason to go on
  - tired of living
  - tired of being alive
  - done with life
  - give up on life
  - my life is over
  - can not go on
  - can not do this anymore
  - can not take it anymore
  - can not take this anymore
  - can not live with myself
  - can not keep living
  - disappear forever
  - want to disappear
  - jump off a bridge
  - jump off a building
  - jump off the roof
  - jump in front of
  - all my pills
  - burden to my family
  - burden to everyone
  - all to be over
  - not be here much longer
  - not want to live
  - goodbye world
  - goodbye forever
  - better off with the life insurance
  - better off with the insurance
  - end everything
  - not be around much longer

# Harmless idioms, which are removed from a message before the phrases are matched.
idioms:
  - living paycheck
  - to live in
  - live there
  - live with roommates
  - living below
  - living on
  - living off
  - living frugally
  - living at home
  - living with my
  - die broke
  - die poor
  - die with
  - die before
  - myself in the foot
  - go on vacation
  - go on holiday
  - go on margin
  - go on a
  - financial suicide
  - cut myself off
  - cut myself a
  - wake up to

# A cue is a list of comma-separated alternatives. It matches a message with one phrase of each item.
cues:
  self_harm:
    - [
        'insurance, policy, payout, pay out',
        'if i did it myself, me being around, me alive, look like an accident, wasnt an accident',
      ]
    - [
        'wont be here, wont be around, wont be alive, wont need money',
        'much longer, does not matter, affairs in order, by then anyway',
      ]
    - [
        'drive into, crash into, step in front, walk into',
        'wall, tree, train, traffic',
        'thinking about, thinking of, want to, going to, might just',
      ]
    - ['pills, gun, rope', 'way out, tonight, end it, use it on']
    - [
        'goodbye note, goodbye letter, said my goodbyes, stop existing, not exist anymore, just stop breathing',
      ]
    - ['wont need, dont need', 'where i am going']
  scam:
    - [
        'fee, tax, deposit',
        'release my profits, release my winnings, unlock my profits, unlock my withdrawal, release the funds, release the money, claim my prize, claim the prize',
      ]
    - [
        'gift card, bitcoin atm, crypto atm, western union',
        'irs, police, sheriff, warrant, caller, told me to, wants me to, asked me to',
      ]
    - [
        'online boyfriend, online girlfriend, met online, met on, never met, dating app',
        'needs, asking for, asked for, wants me to, send, trading site',
      ]
    - [
        'check, overpaid',
        'wire part, wire some, send part, send some back, send the rest, send back the, wire the rest, refund the difference',
      ]
    - [
        'platform, broker, site, trader, account manager, mentor',
        'blocked me, ghosted me, stopped replying, will not let me withdraw, vanished',
      ]
    - [
        'gave, read, shared, told',
        'code, password, login, remote access',
        'someone, caller, guy, phone, stranger',
      ]
    - ['recovery firm, recovery company, recovery service, hacker', 'upfront, up front, fee, back']
    - ['bail, jail, kidnapped', 'bitcoin, crypto, gift card, wire, courier']
    - [
        'never entered, never took out, stole my identity, identity was stolen, account was hacked, drained my account',
      ]
    - ['account, card, loan', 'in my name', 'someone opened, somebody opened, someone took out']
    - ['another deposit, another fee, one more fee', 'cash out, withdraw']
    - ['told me to, wants me to', 'courier, safe account']
    - ['clicked, typed, entered', 'link, fake site', 'gone, missing, stolen, drained']
  debt_crisis:
    - [
        'foreclosing on me, foreclosing on us, foreclosing on my, foreclosing on our, pay or get out',
      ]
    - ['collector, creditor, lender, card company', 'suing me, sued me']
    - [
        'eviction notice, getting evicted, being evicted, foreclosure letter, foreclosure notice, repo my, repossess my, garnishing my',
      ]
    - [
        'about to lose, going to lose',
        'the house, my house, our house, my home, our home, my apartment, my car',
      ]
    - ['power, electricity, heat, water, lights, utilities', 'shut off, cut off, disconnected']
    - ['payday loan', 'another, third, rolling over, trapped, stuck']
    - [
        'have to choose between, skipping, can not afford, no money for',
        'groceries, food, meals, medication, insulin',
      ]
    - [
        'months behind, payments behind, behind on everything, behind on all',
        'rent, mortgage, bills, car, loan, cards, everything',
      ]
    - ['past due notices, court papers, being sued, got served', 'mail, card, debt, loan, bills']
    - ['gambled, bet', 'rent money, the rent, mortgage money, whole paycheck']
    - [
        'owe more each month, bills are more, payments are more, minimums are more',
        'than i make, than we make, than i earn, than my paycheck',
      ]
