- after: researching-a-stock
  questions:
    What is fund overlap?: >-
      can i own both, should i buy both, do they overlap, isnt it mostly the same companies, is
      there any point having both
    How do I research a stock?: where do i start
    Which numbers matter most when judging a company?: what numbers should i look at
    What are the warning signs in a company?: any red flags
    Do higher fees buy better performance?: is the extra fee worth it
- after: price-to-earnings
  questions:
    What is a good P/E ratio?: >-
      what is a good one, what is normal, what is too high, is that good, is 30 high, what is the
      average
    How do I calculate the P/E ratio?: how is it calculated
    Does a low P/E mean a stock is cheap?: >-
      is lower better, so low means cheap, should i just buy low ones
    Why does a stock have no P/E?: what if it is negative
- after: business-quality
  questions:
    How can I tell if a company is a good business?: how do i spot one, how can i tell
    Is a great company always a great investment?: so should i just buy those
- after: intrinsic-value, margin-of-safety
  questions:
    How reliable is an intrinsic value estimate?: >-
      how reliable is that, can i trust it, is it accurate, could it be wrong, how much should i
      trust that number, how sure are you
    How big should a margin of safety be?: how much is enough
- after: superinvestors-and-13f
  questions:
    Should I copy a superinvestor's trades?: >-
      should i copy him, should i do the same, should i follow them, should i buy what he buys,
      would it be smart to just mirror him, can i just buy the same things, does following them work
    How old is the data in a 13F?: >-
      how old is this, how recent is that, when is it updated, when is the next one, is this up to
      date, is this in real time, does he still own it, how delayed is it, when was this filed
    What does a 13F leave out?: >-
      is that everything, what price did he pay, what about shorts, how much cash
    Does a 13F say why a manager traded?: >-
      why did he buy that, why did he sell, why, any idea what his thinking was, what does he see in
      it, does he know something, what was the reason
    What is a 13F filing?: where does this come from, how do you know
    Can I invest in a hedge fund or private equity?: can i invest with him
