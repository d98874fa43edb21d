- after: retirement-savings-target
  questions:
    How much do I need to retire?: how much is enough
    What share of my income should I save for retirement?: >-
      how much should i save, does that include the match
    How much should I have saved by my age?: >-
      what about by age, where should someone my age be, how do i compare to others
    What if I'm starting late?: what if i am behind, how do i catch up, is it too late
    How much will I spend in retirement?: how much will i spend
    What is a Monte Carlo simulation?: what does that percent mean, what is a poor run
    Which state's 529 plan should I choose?: does it have to be my own states
- after: retirement-savings-target, safe-withdrawal-rate, financial-independence
  questions:
    Is the 4% rule still safe?: is that safe, does it still work, is that guaranteed
    What is sequence of returns risk?: what if the market crashes early
    How can I make my retirement money last?: how do i make it last, what if i run out
    Does the 4% rule include taxes and fees?: >-
      does that include taxes, does that include social security, is that before tax, what about
      taxes
    What are the risks of retiring early?: what about health insurance
- after: 401k-plans, employer-match
  questions:
    How much should I put in my 401(k)?: >-
      how much should i put in, what percent, is 6 percent enough, should i max it out, how much
      should i be contributing
    What should I invest in inside my 401(k)?: >-
      what should i choose in it, what do i invest in, which funds, what do i pick inside it, there
      are so many choices
    Is a 401(k) worth it without a match?: >-
      what if there is no match, is it worth it, what if my employer doesnt match
    What if my job has no retirement plan?: what if my job doesnt have one
    Is my 401(k) safe if my employer goes bankrupt?: what if my company fails
    How does contributing change my paycheck?: >-
      can i change it later, can i stop, will my paycheck go down, does it lower my taxes
    How is a 401(k) taxed?: how is it taxed
    How do I sign up for a 401(k)?: how do i sign up, how do i open one, how do i get it
    How much can I put in my 401(k) this year?: what is the limit, how much can i put in
    What happens to my 401(k) when I leave my job?: >-
      what if i quit, what if i change jobs, what if i get fired, what happens to it if i switch
      jobs
    What does it cost to withdraw retirement money early?: >-
      can i take it out, what if i take it out early, when can i take it out, is there a penalty,
      what is the catch, what if i need the money, can i get the money before i am old, is it locked
      until i retire
    Is a 401(k) loan a good idea?: can i borrow from it
    Can I have both an IRA and a 401(k)?: can i have both, can i have an ira too
    Can I lose money in a retirement account?: can i lose money, is it safe
    How does an employer match work?: >-
      what is a match, they match 4, is it free money, how do i get the full amount
    Do I lose my match if I quit?: is that money mine if i leave after a year
    Should I choose Roth or traditional?: roth or traditional, pre tax or after tax
- after: 401k-plans
  questions:
    What does it cost to withdraw retirement money early?: can i get the money before im old
    How can I avoid the 10% penalty?: what about medical bills
- after: employer-match
  questions:
    What does vesting mean in a 401(k)?: is it mine right away, what is the catch
    Do I lose my match if I quit?: what if i quit, do i keep it if i leave
    Does the match count toward my contribution limit?: does it count toward the limit, is it taxed
    Should I get the match before paying off debt?: what if i have debt
- after: iras, roth-vs-traditional
  questions:
    How do I open an IRA?: >-
      how do i open one, where do i open one, is there a minimum, do i go to a bank for that, does
      it come through work
    What should I invest in inside my IRA?: >-
      what do i buy in it, what do i invest in, what does it earn, what should i put in it, i opened
      one but it isnt growing, what interest does it pay
    Who can contribute to an IRA?: >-
      who can have one, do i need a job, can my spouse have one, do i qualify
    Is my traditional IRA contribution deductible?: is it deductible
    Can I have more than one IRA?: can i have more than one
    Can I have both an IRA and a 401(k)?: can i have a 401k too, what if i already have a 401k
    Can I lose money in a retirement account?: can i lose money, is it safe
    What are the downsides of a Roth IRA?: what is the catch
    Can I split between Roth and traditional?: can i have both, can i do both, can i switch later
    Should I choose Roth or traditional?: >-
      which is better, how do i choose, what is the difference, why would i pay tax now instead of
      later
    Is Roth always better for young people?: what if i am young
    Which is better for a high earner?: what if i earn a lot
    What if tax rates go up in the future?: what if taxes go up
    How much can I put in an IRA this year?: >-
      what is the limit, how much can i put in, how much am i allowed to put in
    What is the income limit for a Roth IRA?: is there an income limit, what if i make too much
    When is the deadline to contribute?: when is the deadline
    What if I put too much in my IRA?: what if i put in too much
    Can I take money out of my Roth IRA?: >-
      can i take it out, when can i take the money out, what if i need the money, what if i take it
      out early, is it stuck there until i am 60, even the gains, what about the earnings
    What does it cost to withdraw retirement money early?: >-
      is there a penalty, what if i take it out early
    What is a Roth IRA?: is it really tax free, how is it taxed
    Can I use retirement money to buy a home?: could i use it on a house
    How does a backdoor Roth work?: is there a workaround
    What are required minimum distributions?: when do i have to start withdrawing
    When does a Roth conversion make sense?: can i convert it to a roth
- after: iras
  questions:
    What if I put too much in my IRA?: oops i already contributed this year
    Can I take money out of my Roth IRA?: is it stuck there till im 60
    Can I have both an IRA and a 401(k)?: can i have the two at once
    How much can I put in an IRA this year?: whats the most i can add
- after: contribution-limits
  questions:
    How much can I put in my 401(k) this year?: and for a 401k, what about a 403b
    How much can I put in an IRA this year?: and for an ira, what about a roth
    How much can I put in an HSA?: and for an hsa
    What is the income limit for a Roth IRA?: is there an income limit, what if i make too much
    What are catch-up contributions?: what if i am older, what if i am over 62, what about over 50
    When is the deadline to contribute?: when is the deadline, can i still do last year
    What if I put too much in my IRA?: what if i go over, oops i already contributed
    Can I have both an IRA and a 401(k)?: can i have both, can i max both, are they separate
    Can I have more than one IRA?: is that per account, is that per person
    Does the match count toward my contribution limit?: >-
      does the match count, does that include the match
    How does a backdoor Roth work?: is there a way around it, is there a workaround, any loophole
    Who can contribute to an IRA?: can my spouse do one without working
    Which accounts should I fund first?: what if i max it out
- after: health-savings-accounts
  questions:
    How do an HSA and an FSA differ?: >-
      does it expire, does it roll over, what if i dont use it, which is better, do i lose what is
      left in december, can i have both
    What is an HSA, and who can have one?: >-
      who can have one, do i qualify, how is it taxed, is it worth it, what is the catch
    How much can I put in an HSA?: what is the limit, how much can i put in, what is the family max
    Should I invest my HSA?: can i invest it
    What can I spend HSA money on?: >-
      what can i use it for, what if it is not medical, is there a penalty, can i take it out, what
      about in retirement, does it cover dental, does it work for glasses, what if i use it for
      something else, how about after 65
    What happens to my HSA or FSA when I leave my job?: >-
      what if i change jobs, what if i quit, if i switch employers, what if i change insurance
    What happens to FSA money I don't use?: what if i dont use it, does it expire
    How do I open an HSA?: how do i open one
    Which accounts should I fund first?: is it better than a 401k
- after: rollovers-and-conversions
  questions:
    What happens to my 401(k) when I leave my job?: >-
      can i just leave it, which is best, what are my options, ira or the new plan
    How do I roll over a retirement account?: >-
      how do i do that, is it taxed, how do i move it, is there a penalty, what is the easiest way
      to move it, will that cost me in taxes, will that cost me anything in taxes
    What is the 60-day rollover rule?: >-
      is there a deadline, how long do i have, they mailed me a check
    When does a Roth conversion make sense?: >-
      is it taxed, is it worth it, can i undo it, how much tax would that trigger, can i spread it
      over several years, when is the best time
    How does a backdoor Roth work?: is it legal, how do i do that, what are the steps
    What is the pro-rata rule?: >-
      what is the catch, i have an old rollover ira though, i already have pre tax money, anything
      that can trip me up
    What does it cost to withdraw retirement money early?: >-
      what if i cash it out, could i just keep the cash
    How do I find a lost 401(k)?: >-
      there is another one i lost track of, i think theres another one from years ago that i lost
      track of
    Do Roth accounts have required distributions?: does it help with rmds
    How much can I put in an IRA this year?: how much can i do each year
- after: retirement-withdrawal-rules
  questions:
    What does it cost to withdraw retirement money early?: how much is the penalty, is it taxed
    How can I avoid the 10% penalty?: >-
      any exceptions, how do i avoid that, is there a way around it, what if it is an emergency
    Can I take money out of my Roth IRA?: what about a roth
    Is a 401(k) loan a good idea?: what about a loan, can i borrow instead
    Can I use retirement money to buy a home?: what about for a house
    What are required minimum distributions?: >-
      when do they start, how much are they, what age, when do those kick in, how is it calculated,
      how much do i have to take
    Do Roth accounts have required distributions?: >-
      do roths have them, can i avoid them, how do i lower them, what about a roth, is my roth
      included
    What happens if I miss a required distribution?: >-
      what if i miss one, what if i forget, what if i dont take it
    What are the rules for an inherited IRA?: >-
      what happens to it when i die, what will my kids have to do with it
    Which account should I spend first in retirement?: which account should i draw from first
- after: safe-withdrawal-rate
  questions:
    What is the 4% rule?: >-
      what about inflation, where does it come from, do i bump it up for inflation, is it of the
      original balance
    What withdrawal rate works for more than 30 years?: >-
      what if i retire early, what if i live longer
    Which account should I spend first in retirement?: which account first
    Is the 4% rule still safe?: >-
      is that too aggressive, what are the odds i run out, could i take more, does it hold up today,
      is it still reliable
    What is sequence of returns risk?: what if there is a crash right after i retire
    How can I make my retirement money last?: how do i guard against that, how could i stretch it
    What mix should I have in retirement?: >-
      should i still own stocks at that point, what mix does it assume
- after: social-security-and-annuities
  questions:
    When should I claim Social Security?: >-
      when should i take it, what if i take it early, is it worth waiting, what if i wait, what is
      the break even, what about at 62, what if i wait until 62, how much more if i hold off, what
      if my health is bad, what happens if i take it at 62
    How much Social Security will I get?: >-
      how much will i get, how is it calculated, do i qualify, where do i check, what if i only
      worked 25 years
    Will Social Security run out?: >-
      will it run out, can i count on it, will it still be there, i heard it is going broke, i heard
      its going broke
    What can a spouse get from Social Security?: >-
      what about my spouse, what if i die, what if i am divorced, can i collect on my ex, does my
      widow keep it
    Can I work while collecting Social Security?: >-
      what if i keep working, can i still work, i still work part time
    Are Social Security benefits taxed?: is it taxed
    Are annuities a good idea?: >-
      are they a good idea, what is the catch, should i buy one, what do they cost, are they safe,
      can i get out of it
    Should I take my pension as a lump sum or monthly payments?: >-
      lump sum or monthly, what if i dont live that long, would my spouse get anything from the
      pension
    What is a fiduciary?: how do i know he is acting in my interest
- after: financial-independence
  questions:
    How much do I need to retire early?: how much do i need, what is the number i would need
    How long will it take to become financially independent?: >-
      how long does it take, how much do i have to save, is it realistic
    How do early retirees reach their retirement accounts?: >-
      how do i get the money out early, how do they get at their 401k that young
    What are the risks of retiring early?: >-
      what is the catch, what are the risks, what could go wrong, what about healthcare
